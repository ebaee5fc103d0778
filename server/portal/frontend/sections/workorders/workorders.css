.due-date {
  display: inline-flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 2px var(--space-sm);
}

.order-progress {
  display: grid;
  gap: var(--space-xs);
  max-width: 9rem;
  font-size: var(--font-small);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  white-space: nowrap;

  .rows & {
    grid-template-columns: auto 8rem;
    align-items: center;
    gap: var(--space-md);
    max-width: none;
    font-size: inherit;
  }
}

.order-detail,
.order-editor {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-lg);
}

.order-tabs {
  margin: calc(-1 * var(--space-sm)) 0 var(--space-xs);
}

.order-tabs + :is(.table-scroll, .list) {
  margin-top: calc(-1 * var(--space-md));
}

.tab-count {
  padding: 1px var(--space-sm);
  border-radius: var(--radius-pill);
  background: var(--color-brand-container);
  color: var(--color-brand-text);
  font-size: var(--font-caption);
  font-variant-numeric: tabular-nums;
}

.order-actions {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin: -1.25rem calc(-1 * var(--space-sm)) -3rem;
  padding: var(--space-lg) var(--space-sm);
  background: var(--color-page);
}

/* Keeps a focused field clear of the sticky actions. */
html:has(.order-actions) {
  scroll-padding-bottom: 6rem;
}

.object-picker {
  > form {
    gap: var(--space-sm);
  }

  &:has([value='selected']:checked) .filter-bar {
    display: none;
  }

  .map {
    flex: 1;
    height: auto;
  }

  /* A finding lies above the objects. Leaflet sets the z-index inline. */
  .map-marker:not(.tone-neutral) {
    z-index: 9000 !important;
  }

  .map-marker.is-selected .map-badge {
    height: 100%;
    margin: 0;
    background: var(--marker-brand);
    box-shadow: none;
    font-size: var(--font-small);
  }
}

.picker-scope label {
  position: relative;
  padding: 0.375rem var(--space-md);
  border-radius: var(--radius-small);
  color: var(--color-secondary-text);
  font-size: var(--font-small);
  font-weight: 600;

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    opacity: 0;
  }

  &:has(:focus-visible) {
    outline: 2px solid var(--color-brand-text);
    outline-offset: 2px;
  }

  &:has(:checked) {
    background: var(--color-card);
    color: var(--color-text);
    box-shadow: 0 0 0 1px var(--color-brand-text);
  }
}

.picker-panes {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 4fr);
  gap: var(--space-md);
}

.picker-pane {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  height: 30rem;
}

.picker-toolbar {
  display: flex;
  flex: none;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
  min-height: 2.25rem;
  font-size: var(--font-small);
  line-height: 1.2;
}

.picker-list {
  flex: 1;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-card);
  list-style: none;

  li + li {
    border-top: 1px solid var(--color-divider);
  }

  .checkbox {
    padding: var(--space-sm) var(--space-md);
    font-size: var(--font-compact);
  }

  .checkbox:is(:hover, :has(:checked)) {
    background: var(--color-hover);
  }
}

.picker-empty {
  padding: var(--space-xxl) var(--space-lg);
  text-align: center;
}

@media (width < 1100px) {
  .table .order-progress {
    width: 5.5rem;
  }

  .order-title .badge {
    display: none;
  }
}

@media (width >= 1100px) {
  .order-detail {
    grid-template: auto 1fr / minmax(0, 2fr) minmax(0, 3fr);
  }

  .order-records {
    grid-row: span 2;
  }
}

@media (width >= 1280px) {
  .order-editor {
    grid-template-columns: 22rem minmax(0, 1fr);
  }

  .order-actions {
    width: 23rem;
  }

  .picker-pane {
    height: max(26rem, 100dvh - 23.5rem);
  }
}
