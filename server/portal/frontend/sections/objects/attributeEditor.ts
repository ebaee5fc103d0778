import {getElement} from '../../shell/dom';

/** Adds and removes the rows of an object's attributes. */
export function mountAttributeEditor(editor: HTMLElement): void {
  const template = getElement<HTMLTemplateElement>(editor, 'template');
  const addButton = getElement(editor, '[data-add-attribute]');

  addButton.addEventListener('click', () => {
    const row = document.importNode(template.content, true);
    const nameInput = getElement(row, 'input');
    template.before(row);
    nameInput.focus();
  });
  editor.addEventListener('click', ({target}) => {
    if (
      target instanceof Element &&
      target.closest('[data-remove-attribute]')
    ) {
      target.closest('.attribute-row')?.remove();
      editor.dispatchEvent(new Event('input', {bubbles: true}));
      addButton.focus();
    }
  });
}
