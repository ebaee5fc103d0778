.shell {
  display: grid;
  grid-template-columns: 13.75rem minmax(0, 1fr);
  min-height: 100dvh;
}

.skip-link {
  position: fixed;
  top: var(--space-sm);
  left: var(--space-sm);
  z-index: calc(var(--layer-overlay) + 2);
}

.skip-link:not(:focus) {
  translate: 0 -200%;
}

.sidebar {
  --focus-color: var(--color-on-brand);
  position: sticky;
  top: 0;
  z-index: calc(var(--layer-overlay) + 1);
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  height: 100dvh;
  padding: var(--space-lg) var(--space-sm) var(--space-md);
  background: linear-gradient(var(--color-brand) 25%, var(--color-brand-deep));
  color: var(--color-on-brand);
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  padding: var(--space-xs) var(--space-md);
  border-radius: var(--radius-control);
  color: inherit;
  font-size: var(--font-title);
  font-weight: 700;
  text-decoration: none;

  img {
    width: 1.55em;
    height: 1.55em;
  }
}

.navigation {
  display: flex;
  flex: 1;
  flex-direction: column;
  padding: var(--space-xs);
  overflow: auto;

  a {
    display: flex;
    align-items: center;
    gap: var(--space-md);
    padding: 0.625rem var(--space-md);
    border-radius: var(--radius-control);
    color: inherit;
    font-weight: 600;
    text-decoration: none;
  }

  a:hover {
    background: rgb(0 0 0 / 16%);
  }

  a[aria-current] {
    background: var(--color-on-brand);
    color: var(--color-brand-deep);
  }
}

.menu.account-menu {
  > summary {
    display: flex;
    align-items: center;
    gap: 0.625rem;
    padding: var(--space-sm);
    border-radius: var(--radius-control);
  }

  > summary:hover,
  &[open] > summary {
    background: rgb(0 0 0 / 20%);
  }

  .avatar {
    background: var(--color-on-brand);
    color: var(--color-brand-deep);
  }

  .menu-panel {
    inset: auto auto calc(100% + var(--space-sm)) 0;
    width: 17rem;
  }

  .segmented {
    margin: 0 var(--space-sm) var(--space-sm);
  }
}

.account-name {
  display: grid;
  font-size: var(--font-small);
  line-height: 1.3;

  > * {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

@media (prefers-color-scheme: dark) {
  .sidebar {
    background: linear-gradient(
      var(--color-brand-container) 25%,
      var(--color-info-container)
    );
  }

  .navigation a[aria-current] {
    background: var(--color-brand);
    color: var(--color-on-brand);
  }
}

@media (width < 1100px) {
  .shell {
    grid-template-columns: 6.5rem minmax(0, 1fr);
  }

  .sidebar {
    padding-inline: 2px;
  }

  .sidebar .brand,
  .account-menu > summary {
    justify-content: center;
  }

  .sidebar .brand span,
  .account-name {
    display: none;
  }

  .navigation a {
    flex-direction: column;
    gap: 2px;
    padding-inline: var(--space-xs);
    font-size: 0.75rem;
    text-align: center;
  }

  .navigation .icon {
    font-size: 1.125rem;
  }

  .menu.account-menu .menu-panel {
    left: var(--space-sm);
  }
}

@media (width < 640px) {
  .shell {
    grid-template: auto 1fr / minmax(0, 1fr);
  }

  .sidebar {
    position: relative;
    flex-direction: row;
    align-items: center;
    gap: 0;
    height: auto;
    padding: var(--space-xs);
  }

  .navigation {
    flex-direction: row;
    white-space: nowrap;
  }

  .navigation a {
    padding: var(--space-xs) var(--space-md);
  }

  .menu.account-menu .menu-panel {
    inset: 100% 0 auto auto;
  }
}

@media print {
  .shell {
    display: block;
  }

  .sidebar,
  .shell .skip-link {
    display: none;
  }
}
