.chip {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  width: fit-content;
  padding: 3px 0.625rem 3px var(--space-sm);
  border-radius: var(--radius-pill);
  background: var(--tone-container);
  color: var(--tone-text);
  font-size: var(--font-caption);
  font-weight: 600;
  white-space: nowrap;
  vertical-align: middle;
}

.badge,
.avatar {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 2.375rem;
  height: 2.375rem;
  border-radius: 50%;
}

.badge {
  background: var(--tone-fill);
  color: var(--color-on-brand);
}

.avatar {
  background: var(--color-brand-container);
  color: var(--color-brand-text);
  font-size: var(--font-caption);
  font-weight: 700;
  white-space: nowrap;
}

.stats {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-md);

  > .stat {
    flex: 1;
  }
}

.stat {
  display: grid;
  align-content: start;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-card);
  background: var(--color-card);
  color: var(--color-text);
  box-shadow: var(--shadow-card);
  text-decoration: none;
}

.card .stat {
  background: var(--color-page);
  box-shadow: none;
}

a.stat:hover {
  background: var(--color-hover);
}

.stat-value {
  color: var(--tone-text, inherit);
  font-size: 1.625rem;
  font-variant-numeric: tabular-nums;
  font-weight: 700;
  line-height: 1.25;
}

.stat-label {
  color: var(--color-secondary-text);
  font-size: var(--font-small);
}

.page .stat-label::first-letter {
  text-transform: uppercase;
}

.rows {
  overflow-wrap: anywhere;

  > div {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: var(--space-lg);
    padding: 0.625rem 0;
  }

  dt {
    flex: none;
    max-width: 55%;
    color: var(--color-secondary-text);
  }

  dd {
    min-width: 0;
    font-weight: 600;
    text-align: right;
  }
}

.list {
  margin: 0;
  padding: 0;
  list-style: none;
}

.list > li {
  padding: var(--space-md) 0;
}

.card > .rows:last-child > :last-child,
.card > .list:last-child > :last-child {
  padding-bottom: 0;
}

.rows > div + div,
.list > li + li {
  border-top: 1px solid var(--color-divider);
}

.media {
  display: flex;
  align-items: center;
  gap: var(--space-md);
}

.media-body {
  display: grid;
  flex: 1;
  justify-items: start;
  line-height: 1.3;
  overflow-wrap: anywhere;

  > .secondary {
    font-size: var(--font-small);
  }
}

.alert {
  display: flex;
  gap: 0.625rem;
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-control);
  background: var(--tone-container);
  color: var(--color-text);
  font-size: var(--font-compact);

  > .icon {
    margin-top: 1px;
    color: var(--tone-text);
  }

  > div {
    flex: 1;
    min-width: 0;
  }

  a:not(.button) {
    color: inherit;
    font-weight: 600;
  }
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: var(--space-sm);
  padding: 3rem var(--space-lg);
  text-align: center;

  p {
    max-width: 28rem;
    text-wrap: pretty;
  }

  .actions {
    justify-content: center;
    margin-top: var(--space-md);
  }
}

.empty-state-icon {
  display: grid;
  place-items: center;
  width: 4.5rem;
  height: 4.5rem;
  margin-bottom: var(--space-sm);
  border-radius: 50%;
  background: var(--color-brand-container);
  color: var(--color-brand-text);
  font-size: 1.75rem;
}

.timeline {
  margin: 0;
  padding: 0;
  list-style: none;

  > li {
    position: relative;
    display: flex;
    align-items: start;
    gap: var(--space-md);
  }

  > li:not(:last-child) {
    padding-bottom: 1.25rem;
  }

  > li:not(:last-child)::before {
    content: '';
    position: absolute;
    inset: 2.625rem auto var(--space-xs) 1.125rem;
    width: 2px;
    background: var(--color-divider);
  }
}

.changes {
  width: 100%;
  font-size: var(--font-small);

  dt {
    margin: var(--space-sm) 0 2px;
    font-weight: 600;
  }
  dd {
    position: relative;
    display: flex;
    flex-wrap: wrap;
    gap: 2px var(--space-xs);
  }
  :is(del, ins) {
    padding: 2px var(--space-sm);
    border-radius: var(--radius-small);
  }
  del {
    background: var(--color-error-container);
  }
  ins {
    background: var(--color-success-container);
    text-decoration: none;
  }
}

progress {
  width: 100%;
  height: 0.5rem;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-divider);
  appearance: none;

  &::-webkit-progress-bar {
    background: none;
  }

  &::-webkit-progress-value {
    background: var(--tone-text, var(--color-brand-text));
  }

  &::-moz-progress-bar {
    background: var(--tone-text, var(--color-brand-text));
  }
}
