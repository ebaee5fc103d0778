.map-panel {
  z-index: 1;
  display: flex;
  flex-direction: column;
  min-height: 0;
  background: var(--color-card);
  box-shadow: 1px 0 0 var(--color-divider);

  .stats {
    flex-wrap: nowrap;
    gap: var(--space-sm);
  }

  .stat {
    padding: 0.625rem var(--space-md);
    box-shadow: none;

    &:not(:hover) {
      background: var(--color-page);
    }
  }

  .stat-value {
    font-size: var(--font-title);
  }
  .stat-label {
    font-size: var(--font-caption);
    white-space: nowrap;
  }
}

.map-panel-top {
  display: grid;
  gap: var(--space-md);
  padding: 1.25rem var(--panel-padding) var(--space-md);
  border-bottom: 1px solid var(--color-divider);
}

.map-panel-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  min-height: 2rem;

  h1 {
    font-size: var(--font-title);
  }
}

.filter-bar.map-filters {
  gap: var(--space-sm) 0.375rem;

  .filter {
    font-size: var(--font-caption);
  }

  select {
    max-width: 14rem;
    min-height: 2.25rem;
    padding: 0 1.375rem 0 0.625rem;
    background-position:
      right 13px center,
      right 9px center;
    background-size: 4px 4px;
  }

  .filter-date {
    display: grid;
    flex-basis: 100%;
    grid-template-columns: repeat(2, minmax(0, 1fr));
    gap: inherit;
  }

  .filter-date input {
    min-width: 0;
    padding-inline: var(--space-md) var(--space-sm);
  }
}

.map-list {
  position: relative;
  flex: 1;
  overflow-y: auto;
  scroll-padding-top: 2.25rem;

  > .alert {
    margin: var(--space-md) var(--panel-padding);
  }
}

.map-list-heading {
  position: sticky;
  top: 0;
  background: var(--color-card);
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-md) var(--panel-padding) var(--space-xs);
  color: var(--color-secondary-text);
  font-size: var(--font-caption);
  font-weight: 600;

  &.is-recording {
    color: var(--color-error);
  }
}

.map-items {
  margin: 0;
  padding: 0;
  list-style: none;
}

.map-item {
  width: 100%;
  padding: 0.6875rem var(--panel-padding);
  border: 0;
  background: none;
  text-align: left;

  &:hover {
    background: var(--color-hover);
  }
  &:active,
  &[aria-current] {
    background: var(--color-brand-container);
  }
  &:focus-visible {
    outline-offset: -2px;
  }
  strong {
    font-weight: 700;
  }
  time {
    font-variant-numeric: tabular-nums;
  }
  > .icon {
    color: var(--color-brand-text);
  }
}

.map-list-footer {
  display: grid;
  gap: var(--space-sm);
  margin: var(--space-sm) var(--panel-padding) 0;
  padding-block: var(--space-lg);
  border-top: 1px solid var(--color-divider);
}
