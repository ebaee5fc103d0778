.map-page {
  --panel-padding: 1.25rem;
  --map-height: 100%;
  --map-circle-opacity: 0;
  display: grid;
  grid-template: minmax(0, 1fr) / 23.75rem minmax(0, 1fr);
  height: 100%;
}

.map-stage {
  position: relative;
  container-type: inline-size;

  .map.leaflet-container {
    border-radius: 0;
    outline-offset: -2px;
  }
  .map-circle:not(.is-selected, :hover) {
    stroke-dasharray: 2 7;
    stroke-opacity: 0.6;
  }
  .map-circle.is-selected {
    --map-circle-opacity: 0.08;
  }
  :has(> .map-line.is-selected) > .map-line:not(.is-selected) {
    stroke: color-mix(in srgb, var(--tone-text) 45%, var(--map-land));
  }
}

.map-search,
.map-selection {
  position: absolute;
  top: var(--space-lg);
  z-index: 1;
  background: var(--color-card);
  box-shadow:
    0 1px 3px rgb(0 0 0 / 12%),
    0 4px 16px rgb(0 0 0 / 12%);
}

.map-search {
  left: var(--space-lg);
  z-index: 2;
  width: min(21rem, 100% - 2 * var(--space-lg));
  border-radius: var(--radius-card);

  > .icon {
    position: absolute;
    top: 0.875rem;
    left: var(--space-lg);
    color: var(--color-secondary-text);
  }
  input {
    height: 3rem;
    padding-left: 3rem;
    border: 0;
    border-radius: inherit;
  }
}

.map-search-results {
  --panel-padding: var(--space-lg);
  max-height: 70dvh;
  overflow-y: auto;
  border-radius: 0 0 var(--radius-card) var(--radius-card);

  &:not(:empty) {
    border-top: 1px solid var(--color-divider);
  }
  > p {
    padding: var(--space-lg);
  }
}

.map-selection {
  right: var(--space-lg);
  display: grid;
  gap: var(--space-sm);
  grid-template-columns: minmax(0, 1fr);
  width: 19.5rem;
  max-height: calc(100% - 9rem);
  padding: var(--space-sm) 1.125rem 1.125rem;
  overflow-y: auto;
  border-radius: var(--radius-map-card);
  font-size: var(--font-compact);

  &:focus-visible {
    outline: none;
  }
  .rows > div {
    padding-block: 0.4375rem;
  }

  .photo-gallery {
    grid-auto-columns: minmax(45%, 1fr);
    grid-auto-flow: column;
    grid-template-columns: none;
    overflow-x: auto;
    min-height: 7rem;
  }
  .photo-gallery > a img {
    height: 7rem;
  }
}

.map-selection-header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin: 0 -0.75rem -0.375rem 0;
  overflow-wrap: anywhere;
}

@container (width < 44rem) {
  .map-selection {
    inset: auto 4rem 2rem var(--space-md);
    width: auto;
    max-height: 50%;
  }
}

@media (width < 1100px) {
  .map-page {
    --panel-padding: var(--space-md);
    grid-template-columns: 18.5rem minmax(0, 1fr);
  }
  .map-panel .stats .stat {
    padding-inline: var(--space-sm);
  }
}
