type RequestErrorKind = 'network' | 'server';

const SUCCESS_DURATION_MS = 8000;

export function mountToast(toast: HTMLElement): void {
  toast
    .querySelector('button')
    ?.addEventListener('click', () => toast.remove());
  if (toast.dataset.tone === 'success') {
    setTimeout(() => toast.remove(), SUCCESS_DURATION_MS);
  }
}

export function clearRequestError(kind: RequestErrorKind): void {
  document.querySelector(`[data-request-error=${kind}]`)?.remove();
}

/** Shows the translated message that the page holds in a template element. */
export function showRequestError(kind: RequestErrorKind): void {
  const template = document.querySelector<HTMLTemplateElement>(
    `#request-error-${kind}`,
  );
  const toast = template?.content.firstElementChild?.cloneNode(true);
  if (toast instanceof HTMLElement) {
    clearRequestError(kind);
    toast.dataset.requestError = kind;
    mountToast(toast);
    document.getElementById('toasts')?.append(toast);
  }
}
