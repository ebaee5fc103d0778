.secondary {
  color: var(--color-secondary-text);
}

.small {
  font-size: var(--font-small);
}

.nowrap {
  white-space: nowrap;
}

.user-text {
  overflow-wrap: anywhere;
  white-space: pre-line;
}

/* Unlike nowrap, a clamp lets a table cell shrink. */
.single-line {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

.tone-brand {
  --tone-text: var(--color-brand-text);
  --tone-container: var(--color-brand-container);
  --tone-fill: var(--marker-brand);
}

.tone-info {
  --tone-text: var(--color-info);
  --tone-container: var(--color-info-container);
  --tone-fill: var(--marker-info);
}

.tone-success {
  --tone-text: var(--color-success);
  --tone-container: var(--color-success-container);
  --tone-fill: var(--marker-success);
}

.tone-warning {
  --tone-text: var(--color-warning);
  --tone-container: var(--color-warning-container);
  --tone-fill: var(--marker-warning);
}

.tone-error {
  --tone-text: var(--color-error);
  --tone-container: var(--color-error-container);
  --tone-fill: var(--marker-error);
}

.tone-neutral {
  --tone-text: var(--color-neutral);
  --tone-container: var(--color-neutral-container);
  --tone-fill: var(--marker-neutral);
}
