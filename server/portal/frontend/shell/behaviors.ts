import htmx from 'htmx.org';

/**
 * Calls `mount` once for each element that matches `selector`, on page load and
 * in content that htmx inserts. `signal` aborts when htmx removes the element.
 */
export function registerBehavior<Target extends HTMLElement>(
  selector: string,
  mount: (element: Target, signal: AbortSignal) => void,
): void {
  htmx.onLoad(root => {
    if (!(root instanceof Element)) {
      return;
    }
    const elements = [...root.querySelectorAll<Target>(selector)];
    if (root.matches(selector)) {
      elements.unshift(root as Target);
    }
    elements.forEach(element => mount(element, createRemovalSignal(element)));
  });
}

function createRemovalSignal(element: Element): AbortSignal {
  const controller = new AbortController();
  element.addEventListener('htmx:beforeCleanupElement', event => {
    if (event.target === element) {
      controller.abort();
    }
  });
  return controller.signal;
}
