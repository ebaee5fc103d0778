.person-form:not(:has([name='role'][value='client']:checked))
  [data-field='projects'] {
  display: none;
}

.person-form [data-field='role'] .choices > div {
  grid-template-columns: 1fr;
}

.person-form [name='language'],
[name='valid_until'] {
  max-width: 14rem;
}

.list.licence-selection {
  max-height: 20rem;
  margin-inline: calc(-1 * var(--space-xs));
  padding-inline: var(--space-xs);
  overflow-y: auto;
  border-bottom: 1px solid var(--color-divider);
}
