import {getElement} from '../../shell/dom';

/** Each preset button fills in the two dates, and is marked while they match. */
export function mountPeriodPresets(filter: HTMLElement): void {
  const startInput = getElement<HTMLInputElement>(filter, '[name=start]');
  const endInput = getElement<HTMLInputElement>(filter, '[name=end]');

  for (const button of filter.querySelectorAll<HTMLElement>('[data-start]')) {
    const {start = '', end = ''} = button.dataset;
    const markButton = () => {
      const isCurrent = startInput.value === start && endInput.value === end;
      button.ariaCurrent = isCurrent ? 'true' : null;
    };
    button.addEventListener('click', () => {
      startInput.value = start;
      endInput.value = end;
      endInput.dispatchEvent(new Event('input', {bubbles: true}));
    });
    filter.addEventListener('input', markButton);
    markButton();
  }
}
