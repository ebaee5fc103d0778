import htmx from 'htmx.org';

/** A string in `children` becomes a text node, never markup. */
export function createElement<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  className: string,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const element = document.createElement(tag);
  element.className = className;
  element.append(...children);
  return element;
}

export function getElement<Target extends Element = HTMLElement>(
  root: ParentNode,
  selector: string,
): Target {
  const element = root.querySelector<Target>(selector);
  if (!element) {
    throw new Error(`No element matches the selector ${selector}.`);
  }
  return element;
}

/** Parses the output of Django's `json_script` that is a child of `parent`. */
export function readEmbeddedJson<Data>(parent: Element): Data {
  return JSON.parse(
    getElement<HTMLScriptElement>(parent, ':scope > script').text,
  );
}

/** htmx keeps the focus on an element with the same id, and mounts behaviours. */
export function swapContent(target: Element, html: string): void {
  // The browser's scroll anchoring would follow the old content, which htmx removes last.
  const {scrollTop} = target;
  htmx.swap(target, html, {
    swapStyle: 'innerHTML',
    swapDelay: 0,
    settleDelay: 0,
  });
  target.scrollTop = scrollTop;
}
