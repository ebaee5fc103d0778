.detail-map {
  --map-height: 21rem;
}

:is(.detail-map, .map-form) > .map {
  border: 1px solid var(--color-divider);
}

.map-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-lg);
}

.registration-timeline .user-text {
  margin-top: var(--space-xs);
}

.timeline-photos {
  justify-self: stretch;
  margin-top: var(--space-sm);
}

.attribute-editor {
  display: grid;
  justify-items: start;
  gap: var(--space-sm);
  margin-top: 0.375rem;
}

.attribute-row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 1fr) auto;
  align-items: start;
  justify-self: stretch;
  gap: var(--space-sm);

  textarea {
    align-content: center;
    resize: none;
    field-sizing: content;
  }
}

.import-form {
  .choices > div {
    grid-template-columns: repeat(auto-fill, minmax(12.5rem, 1fr));
  }

  [type='file'] {
    padding: var(--space-xxl) var(--space-xl);
    border-style: dashed;
    background: var(--color-page);
    cursor: pointer;
  }
}

.rejections {
  --card-padding: 0px;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--space-sm) var(--space-xl);
}

.rejection-causes {
  display: grid;
  gap: var(--space-sm);

  a {
    display: flex;
    justify-content: space-between;
    gap: var(--space-lg);
    padding: 0.625rem var(--space-md);
    border: 1px solid var(--color-divider);
    border-radius: var(--radius-control);
    color: inherit;
    font-size: var(--font-compact);
    text-decoration: none;
  }

  a:is(:hover, [aria-current]) {
    background: var(--color-hover);
  }

  a[aria-current] {
    border-color: var(--color-brand-text);
    box-shadow: inset 3px 0 var(--color-brand-text);
  }
}

@media (width < 1100px) {
  .map-form > .map {
    --map-height: 18rem;

    order: -1;
  }
}

@media (width >= 1100px) {
  .map-form {
    --map-height: max(24rem, 100dvh - 10rem);
    grid-template-columns: 28rem minmax(0, 1fr);
  }

  .rejections {
    grid-template-columns: minmax(0, 2fr) minmax(0, 3fr);
  }
}
