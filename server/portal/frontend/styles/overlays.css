.menu {
  position: relative;

  > summary {
    list-style: none;
  }

  > summary::-webkit-details-marker {
    display: none;
  }
}

.menu-panel {
  --focus-color: var(--color-brand-text);
  position: absolute;
  top: calc(100% + var(--space-xs));
  right: 0;
  z-index: var(--layer-overlay);
  display: flex;
  flex-direction: column;
  min-width: 100%;
  padding: var(--space-xs);
  border: 1px solid var(--color-subtle-outline);
  border-radius: var(--radius-card);
  background: var(--color-card);
  color: var(--color-text);
  box-shadow: var(--shadow-floating);

  > :is(a, button) {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    min-height: var(--control-height);
    padding: 0 var(--space-md);
    border: 0;
    border-radius: var(--radius-control);
    background: none;
    color: inherit;
    text-decoration: none;
    white-space: nowrap;
  }

  > :is(a, button):hover {
    background: var(--color-hover);
  }

  .icon {
    color: var(--color-secondary-text);
  }
}

.menu-heading {
  display: grid;
  padding: var(--space-md);
  font-size: var(--font-small);
  overflow-wrap: anywhere;
}

.dialog {
  width: 28rem;
  padding: var(--space-xl);
  border: 1px solid var(--color-divider);
  border-radius: var(--radius-map-card);
  background: var(--color-card);
  color: var(--color-text);
  box-shadow: var(--shadow-floating);
  text-align: left;
  white-space: normal;

  &::backdrop {
    background: rgb(6 16 26 / 55%);
  }

  h2 {
    font-size: var(--font-title);
    line-height: 1.25;
  }

  .actions {
    justify-content: end;
    margin-top: var(--space-sm);
  }
}

.toasts {
  position: fixed;
  bottom: var(--space-xl);
  left: 50%;
  z-index: calc(var(--layer-overlay) + 2);
  display: grid;
  gap: var(--space-sm);
  width: max-content;
  max-width: min(36rem, 100vw - 2rem);
  translate: -50%;
}

.toast {
  position: relative;

  .alert {
    padding-right: 3rem;
    border: 1px solid color-mix(in srgb, var(--tone-text) 35%, transparent);
    box-shadow: var(--shadow-floating);
  }

  .icon-button {
    position: absolute;
    top: 1px;
    right: 1px;
  }
}
