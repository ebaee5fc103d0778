/** Closes `menu` on Escape, and when a click or the focus goes elsewhere. */
export function mountMenu(menu: HTMLDetailsElement, signal: AbortSignal): void {
  const closeOnOutsideEvent = (event: Event) => {
    if (!event.composedPath().includes(menu)) {
      menu.open = false;
    }
  };
  document.addEventListener('click', closeOnOutsideEvent, {signal});
  document.addEventListener('focusin', closeOnOutsideEvent, {signal});
  menu.addEventListener('keydown', event => {
    if (event.key === 'Escape') {
      menu.open = false;
      menu.querySelector('summary')?.focus();
    }
  });
}
