.project-links {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-sm);

  a {
    display: flex;
    flex: 1;
    align-items: center;
    gap: var(--space-sm);
    padding: 0.875rem var(--space-md);
    border-radius: var(--radius-card);
    background: var(--color-card);
    color: inherit;
    box-shadow: var(--shadow-card);
    font-size: var(--font-compact);
    font-weight: 600;
    text-decoration: none;
    white-space: nowrap;
  }

  a:hover {
    background: var(--color-hover);
  }

  .icon {
    color: var(--color-brand-text);
  }
}

.category-groups {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(25rem, 100%), 1fr));
  gap: var(--space-lg);
}

.list.category-list > li {
  display: flex;
  align-items: center;
  padding: 0;

  .title-link {
    display: flex;
    flex: 1;
    align-items: center;
    justify-content: space-between;
    gap: var(--space-sm);
    min-height: var(--control-height);
    padding-right: var(--space-md);
    font-weight: 600;
    overflow-wrap: anywhere;
  }

  .icon {
    color: var(--color-secondary-text);
  }
}

.detail-map.project-map {
  --map-height: 27rem;
}
