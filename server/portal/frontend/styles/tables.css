/* The negative margins extend a table to the edges of its card. */
.table-scroll {
  --bleed: calc(-1 * var(--card-padding, 0px));
  position: relative;
  margin-inline: var(--bleed);
  overflow-x: auto;

  &:first-child {
    margin-top: var(--bleed);
    border-start-start-radius: var(--radius-card);
    border-start-end-radius: var(--radius-card);
  }

  &:last-child {
    margin-bottom: var(--bleed);
    border-end-start-radius: var(--radius-card);
    border-end-end-radius: var(--radius-card);
  }
}

.table {
  width: 100%;
  border-collapse: collapse;
  font-size: var(--font-compact);

  :where(th, td) {
    padding: 0.625rem var(--space-md);
    font-weight: 400;
    text-align: left;
  }

  :is(th, td):first-child {
    padding-left: var(--card-padding);
  }

  :is(th, td):last-child {
    padding-right: var(--card-padding);
  }

  thead th {
    padding-block: var(--space-md);
    color: var(--color-secondary-text);
    font-size: var(--font-caption);
    font-weight: 600;
    white-space: nowrap;
  }

  tbody tr {
    position: relative;
    border-top: 1px solid var(--color-divider);
  }

  tbody tr:has(.row-link):hover,
  tbody tr:has([type='checkbox']:checked) {
    background: var(--color-hover);
  }

  /* Controls stay above the row link's overlay. */
  :is(a:not(.row-link), button, input, select, label) {
    position: relative;
    z-index: 1;
  }

  .numeric {
    font-variant-numeric: tabular-nums;
    text-align: right;
    white-space: nowrap;
  }

  /* A click anywhere in the cell ticks its checkbox instead of opening the row. */
  .select-cell {
    position: relative;
    width: 3.125rem;
    min-width: 3.125rem;
  }

  .select-cell label {
    position: absolute;
    inset: 0;
    display: flex;
    align-items: center;
    padding-left: var(--card-padding);
    cursor: pointer;
  }

  .shrink {
    width: 1%;
    white-space: nowrap;
  }
}

.row-link {
  color: inherit;
  font-weight: 700;
  text-decoration: none;

  &::after {
    content: '';
    position: absolute;
    inset: 0;
  }
}

.title-link {
  color: inherit;
  font-weight: 700;
  text-decoration: none;

  &:hover {
    text-decoration: underline;
  }
}

.pagination {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  font-size: var(--font-small);

  p {
    flex: 1;
  }
}

@media (width < 1100px) {
  .table :is(.wide-only, .avatar) {
    display: none;
  }

  .table :has(+ .wide-only:last-child) {
    padding-right: var(--card-padding);
  }
  /* Headings and padding give way before a name is broken inside a word. */
  .table thead th {
    vertical-align: bottom;
    white-space: normal;
  }
  .table :where(th, td) {
    padding-inline: var(--space-sm);
  }
}

@media (width >= 1100px) {
  .narrow-only {
    display: none;
  }
}
