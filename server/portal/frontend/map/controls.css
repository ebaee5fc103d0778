.map {
  flex: none;
  height: var(--map-height, 24rem);
  border-radius: var(--radius-card);
  /* Keeps Leaflet's z-indexes below the page's menus and cards. */
  isolation: isolate;

  &.leaflet-container {
    background: var(--map-land);
    font: inherit;
    outline-offset: 2px;
  }

  .leaflet-bar.leaflet-control {
    display: grid;
    gap: var(--space-sm);
    margin: 0 var(--space-md) var(--space-sm) 0;
    border: 0;
    box-shadow: none;
  }

  .leaflet-bar.leaflet-control a {
    width: 2.5rem;
    height: 2.5rem;
    border: 0;
    border-radius: 50%;
    background: var(--color-card);
    color: var(--color-text);
    box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
    font:
      400 1.5rem / 2.4rem Figtree,
      sans-serif;

    &:hover {
      background: var(--color-hover);
    }
    &.leaflet-disabled {
      opacity: 0.5;
    }
  }

  .leaflet-control-attribution.leaflet-control {
    padding: 1px var(--space-md) 1px var(--space-sm);
    border-start-start-radius: var(--radius-control);
    background: var(--color-card);
    color: var(--color-secondary-text);
    font-size: 0.6875rem;
  }

  .leaflet-control-scale-line {
    border-color: var(--color-secondary-text);
    border-width: 1px;
    background: var(--map-land);
    color: var(--color-secondary-text);
    font-size: 0.6875rem;
    text-shadow: none;
  }

  :is(.leaflet-tooltip, .leaflet-popup-content-wrapper, .leaflet-popup-tip) {
    border: 0;
    background: var(--color-card);
    color: var(--color-text);
    box-shadow: var(--shadow-floating);
  }

  .leaflet-tooltip {
    padding: 0.375rem 0.625rem;
    border-radius: var(--radius-control);
    font-size: var(--font-small);
  }
  .leaflet-tooltip-top::before {
    border-top-color: var(--color-card);
  }
  /* Marks the popup's exact position. */
  .leaflet-popup::after {
    content: '';
    position: absolute;
    bottom: -20px;
    left: calc(50% - 7px);
    width: 14px;
    height: 14px;
    border: 3px solid var(--color-on-offline);
    border-radius: 50%;
    background: var(--color-offline);
  }
  .leaflet-popup-content {
    margin: var(--space-md) var(--space-lg);
    font-size: var(--font-body);
  }
}

/* Extends a map to the edges of its card. */
.map-bleed {
  --bleed: calc(-1 * var(--card-padding, 0px));
  margin-inline: var(--bleed);

  &:first-child {
    margin-top: var(--bleed);
  }
  &:last-child {
    margin-bottom: var(--bleed);
  }
  &:not(:first-child) {
    border-start-start-radius: 0;
    border-start-end-radius: 0;
  }
  &:not(:last-child) {
    border-end-start-radius: 0;
    border-end-end-radius: 0;
  }
}

.map.map-picker {
  cursor: crosshair;
}

.map-popup {
  display: grid;
  gap: var(--space-sm);

  .actions {
    flex-wrap: nowrap;
  }
  a.button {
    color: inherit;
  }
}

.map-text {
  display: grid;
  line-height: 1.3;

  > * {
    max-width: 20rem;
    overflow: hidden;
    text-overflow: ellipsis;
  }
  .secondary {
    font-size: var(--font-caption);
  }
}

.map-notice {
  position: absolute;
  bottom: 2.25rem;
  left: 50%;
  z-index: 1000;
  width: max-content;
  max-width: calc(100% - 8rem);
  padding: 0.375rem var(--space-lg);
  border-radius: var(--radius-map-card);
  background: var(--color-card);
  box-shadow: var(--shadow-floating);
  font-size: var(--font-small);
  text-align: center;
  translate: -50%;
  pointer-events: none;

  &:empty {
    visibility: hidden;
  }
}

/* The dark land has the colour of the page. */
@media (prefers-color-scheme: dark) {
  .page .map {
    border: 1px solid var(--color-divider);
  }
}
