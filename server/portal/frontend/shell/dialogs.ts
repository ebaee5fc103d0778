export function mountDialogOpener(button: HTMLElement): void {
  button.setAttribute('aria-haspopup', 'dialog');
  button.addEventListener('click', () => {
    const dialog = document.getElementById(button.dataset.openDialog ?? '');
    if (dialog instanceof HTMLDialogElement) {
      dialog.showModal();
    }
  });
}

export function mountDialogCloser(button: HTMLElement): void {
  button.addEventListener('click', () => button.closest('dialog')?.close());
}
