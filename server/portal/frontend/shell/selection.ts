/**
 * Row selection in a table or list. Inside `container`, `data-select-all` marks the
 * header checkbox, `data-selection-count` shows the number of selected rows, and
 * `data-needs-selection` disables a button while there are none.
 */
export function mountSelection(container: HTMLElement): void {
  const selectAll =
    container.querySelector<HTMLInputElement>('[data-select-all]');
  const checkboxes = [
    ...container.querySelectorAll<HTMLInputElement>(
      ':is(tbody, li) [type=checkbox]:enabled',
    ),
  ];

  function renderSelection(): void {
    const count = checkboxes.filter(checkbox => checkbox.checked).length;
    if (selectAll) {
      selectAll.checked = count > 0 && count === checkboxes.length;
      selectAll.indeterminate = count > 0 && count < checkboxes.length;
    }
    container
      .querySelectorAll('[data-selection-count]')
      .forEach(output => (output.textContent = String(count)));
    container
      .querySelectorAll<HTMLButtonElement>('[data-needs-selection]')
      .forEach(button => (button.disabled = count === 0));
  }

  selectAll?.addEventListener('change', () =>
    checkboxes.forEach(checkbox => (checkbox.checked = selectAll.checked)),
  );
  container.addEventListener('change', renderSelection);
  renderSelection();
}
