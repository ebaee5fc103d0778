.button,
.icon-button {
  --button-fill: var(--color-card);
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--control-height);
  padding: 0 var(--space-lg);
  border: 1px solid var(--color-subtle-outline);
  border-radius: var(--radius-control);
  background: var(--button-fill);
  color: var(--color-text);
  font-size: var(--font-compact);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;

  &:hover {
    background: color-mix(in srgb, var(--button-fill), black 7%);
  }

  &:active {
    background: color-mix(in srgb, var(--button-fill), black 16%);
  }

  &:disabled {
    opacity: 0.5;
    pointer-events: none;
  }
}

[aria-busy] .button {
  cursor: progress;
}

.button-primary {
  --button-fill: var(--color-action);
}

.button-danger {
  --button-fill: var(--marker-error);
}

.button-primary,
.button-danger {
  border-color: transparent;
  color: var(--color-on-brand);
}

.button-text {
  --button-fill: transparent;
  border-color: transparent;
  color: var(--color-brand-text);
}

.button-danger-text {
  color: var(--color-error);
}

.button-small {
  gap: var(--space-xs);
  min-height: 2.25rem;
  padding: 0 var(--space-md);
  font-size: var(--font-small);
}

.icon-button {
  --button-fill: transparent;
  flex: none;
  width: var(--control-height);
  padding: 0;
  border: 0;
  font-size: var(--font-body);
}

.segmented {
  display: flex;
  padding: 3px;
  border-radius: var(--radius-control);
  background: var(--color-neutral-container);

  > button {
    flex: auto;
    padding: var(--space-sm) var(--space-md);
    border: 0;
    border-radius: var(--radius-small);
    background: none;
    color: var(--color-secondary-text);
    font-size: var(--font-small);
    font-weight: 600;
    text-align: center;
    text-decoration: none;
    white-space: nowrap;
  }

  > button[aria-current] {
    background: var(--color-card);
    color: var(--color-text);
    box-shadow: 0 0 0 1px var(--color-brand-text);
  }
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 var(--space-xl);
  border-bottom: 1px solid var(--color-divider);

  a {
    margin-bottom: -1px;
    padding: 0.625rem 0;
    border-bottom: 3px solid transparent;
    color: var(--color-secondary-text);
    font-weight: 600;
    text-decoration: none;
  }

  a:hover {
    color: var(--color-text);
  }

  a[aria-current] {
    border-color: currentColor;
    color: var(--color-brand-text);
  }
}
