.form {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
}

.form-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(11rem, 1fr));
  align-items: start;
  gap: 1.25rem var(--space-lg);
}

:where(
  input:not([type='checkbox'], [type='radio'], [type='range']),
  select,
  textarea
) {
  width: 100%;
  min-height: var(--control-height);
  padding: var(--space-sm) var(--space-md);
  border: 1px solid var(--color-outline);
  border-radius: var(--radius-control);
  background-color: var(--color-card);

  &:focus-visible {
    outline-offset: -1px;
  }

  &:disabled {
    border-color: var(--color-divider);
    background-color: var(--color-page);
    color: var(--color-secondary-text);
  }

  &[aria-invalid='true'] {
    --focus-color: var(--color-error);
    border-color: var(--color-error);
  }
}

::placeholder {
  color: var(--color-secondary-text);
}

/* Two gradients draw the arrow, so that it follows the text colour. */
:where(select:not([multiple])) {
  padding-right: var(--space-xxl);
  background-image:
    linear-gradient(45deg, transparent 50%, currentColor 50%),
    linear-gradient(135deg, currentColor 50%, transparent 50%);
  background-position:
    right 19px center,
    right 14px center;
  background-repeat: no-repeat;
  background-size: 5px 5px;
  text-overflow: ellipsis;
  appearance: none;
}

textarea {
  resize: vertical;
}

:where([type='checkbox'], [type='radio']) {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  margin: 0;
  vertical-align: middle;
  cursor: pointer;
}

/* The native unchecked fill is a grey that clashes with the dark theme. */
:where([type='checkbox']:not(:indeterminate), [type='radio']):not(:checked) {
  border: 1px solid var(--color-outline);
  border-radius: 3px;
  appearance: none;

  &[type='radio'] {
    border-radius: 50%;
  }

  &:disabled {
    opacity: 0.4;
  }
}

::file-selector-button {
  margin-right: var(--space-md);
  padding: var(--space-xs) var(--space-md);
  border: 0;
  border-radius: var(--radius-small);
  background: var(--color-brand-container);
  color: var(--color-brand-text);
  font: inherit;
  font-weight: 600;
}

.field {
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
  min-width: 0;
}

.field-label {
  padding: 0;
  font-size: var(--font-compact);
  font-weight: 600;
}

.field-optional {
  margin-left: var(--space-xs);
}

.field-optional,
.field-help {
  color: var(--color-secondary-text);
  font-size: var(--font-small);
}

.field-error {
  display: flex;
  gap: var(--space-xs);
  color: var(--color-error);
  font-size: var(--font-small);
  font-weight: 600;
}

.checkbox,
.choices label {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  cursor: pointer;
}

.choices {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;

  > div {
    display: grid;
    grid-template-columns: repeat(auto-fill, minmax(min(14rem, 100%), 1fr));
    gap: var(--space-sm);
    margin-top: 0.375rem;
  }

  label {
    height: 100%;
    padding: 0.625rem var(--space-md);
    border: 1px solid var(--color-divider);
    border-radius: var(--radius-control);
    overflow-wrap: anywhere;
  }

  label:hover {
    background: var(--color-hover);
  }

  label:has(:checked) {
    border-color: var(--color-brand-text);
    background: var(--color-hover);
  }
}

.filter-bar {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: var(--space-md) var(--space-sm);
}

.filter {
  position: relative;
  display: grid;
  gap: var(--space-xs);
  max-width: 14rem;
  font-size: var(--font-small);

  label {
    padding-left: 2px;
    color: var(--color-secondary-text);
    font-size: var(--font-caption);
    font-weight: 600;
  }

  :is(input, select) {
    min-height: 2.5rem;
    padding-left: 0.875rem;
    border-color: var(--color-subtle-outline);
    border-radius: var(--radius-pill);
  }

  select {
    font-weight: 600;
    field-sizing: content;
  }

  select:has(option:checked:not(:first-child)) {
    border-color: transparent;
    background-color: var(--color-action);
    color: var(--color-on-brand);
  }

  option {
    background: var(--color-card);
    color: var(--color-text);
  }
}

.filter.filter-search {
  flex: 1 1 13rem;
  max-width: 22rem;

  .icon {
    position: absolute;
    bottom: 0.625rem;
    left: var(--space-md);
    color: var(--color-secondary-text);
    font-size: var(--font-body);
  }

  input[type='search'] {
    padding-left: 2.375rem;
  }
}

.filter-errors {
  display: grid;
  flex-basis: 100%;
  gap: var(--space-sm);
}

.filter-errors:not(:has(*)) {
  display: none;
}

/* The dates apply only to the period "Choose dates". */
.filter-bar:has([name='period'] [value='custom']:not(:checked)) .filter-date {
  display: none;
}
