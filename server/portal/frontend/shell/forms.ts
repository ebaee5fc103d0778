// A download or a cancelled navigation leaves the page open, so the lock expires.
const SUBMIT_LOCK_MS = 5000;

/** Focuses the first invalid field, and keeps a double click from posting twice. */
export function mountPostForm(form: HTMLFormElement): void {
  form.querySelector<HTMLElement>('[aria-invalid=true]')?.focus();
  form.addEventListener('submit', event => {
    if (form.hasAttribute('aria-busy')) {
      event.preventDefault();
    } else if (!event.defaultPrevented) {
      form.setAttribute('aria-busy', 'true');
      setTimeout(() => form.removeAttribute('aria-busy'), SUBMIT_LOCK_MS);
    }
  });
}

/** Asks before the user leaves a page with unsaved input. */
export function mountEditForm(
  form: HTMLFormElement,
  signal: AbortSignal,
): void {
  // A refused form still holds the input of the last attempt.
  let isDirty =
    form.querySelector('[aria-invalid=true], [data-refused]') !== null;
  form.addEventListener('input', () => (isDirty = true));
  form.addEventListener('submit', () => (isDirty = false));
  const confirmUnload = (event: BeforeUnloadEvent) => {
    if (isDirty) {
      event.preventDefault();
    }
  };
  window.addEventListener('beforeunload', confirmUnload, {signal});
}

/** Submits the current URL, which filters change after the page is rendered. */
export function mountCurrentUrlInput(input: HTMLInputElement): void {
  input.form?.addEventListener('submit', () => {
    input.value = window.location.href;
  });
}
