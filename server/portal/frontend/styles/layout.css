.page {
  display: flex;
  flex-direction: column;
  gap: 1.25rem;
  width: 100%;
  max-width: 88rem;
  margin-inline: auto;
  padding: var(--space-xl) var(--space-xxl) 3rem;
}

.page-narrow {
  max-width: 48rem;
}

.page-full {
  position: relative;
  height: 100dvh;
  overflow: hidden;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm) var(--space-lg);
}

.page-heading {
  display: grid;
  flex: 1 1 16rem;
  gap: 2px;
  overflow-wrap: anywhere;
  text-wrap: balance;
}

.back-link {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  margin-right: 100%;
  font-size: var(--font-small);
  font-weight: 600;
  line-height: 1.5rem;
  text-decoration: none;
  white-space: nowrap;

  &:hover {
    text-decoration: underline;
  }
}

.stack {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  min-width: 0;
}

.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.actions:empty {
  display: none;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  align-items: start;
  gap: var(--space-lg);
}

.card {
  --card-padding: 1.25rem;
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  min-width: 0;
  padding: var(--card-padding);
  border-radius: var(--radius-card);
  background: var(--color-card);
  box-shadow: var(--shadow-card);
}

.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
}

#results.htmx-request {
  opacity: 0.6;
  transition: opacity 150ms 200ms;
}

@media (width < 1100px) {
  .page {
    padding-inline: 1.25rem;
  }

  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}
