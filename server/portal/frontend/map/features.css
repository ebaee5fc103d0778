.map-badge {
  position: relative;
  display: grid;
  place-items: center;
  height: 100%;
  border: 2.5px solid var(--color-on-brand);
  border-radius: 50%;
  background: var(--tone-fill);
  color: var(--color-on-brand);
  box-shadow: 0 1px 2px rgb(7 25 82 / 35%);
  font-size: var(--font-small);
  font-weight: 700;
  white-space: nowrap;
}

.map-badge.is-background {
  border-width: 1.5px;
  font-size: 0.6875rem;
}

.map :is(.map-marker, .map-cluster) {
  border-radius: 50%;
}

.map-cluster .map-badge {
  box-shadow: 0 0 0 3px color-mix(in srgb, var(--tone-fill) 30%, transparent);
}

.map-marker.is-selected {
  /* Overrides the inline z-index that Leaflet derives from the latitude. */
  z-index: 10000 !important;

  .map-badge {
    height: calc(100% + 8px);
    margin: -4px;
    box-shadow:
      0 0 0 3px var(--color-brand-text),
      0 2px 8px 2px rgb(7 25 82 / 35%);
    font-size: var(--font-body);
  }
}

.map-caption {
  position: absolute;
  top: calc(100% + 7px);
  left: 50%;
  padding: 2px var(--space-sm);
  border-radius: var(--radius-pill);
  background: var(--color-card);
  color: var(--color-text);
  box-shadow: 0 1px 4px rgb(0 0 0 / 25%);
  font-size: var(--font-caption);
  translate: -50%;
}

.map-caption .age {
  margin-left: 2px;
}

.age {
  color: var(--color-secondary-text);
  font-weight: 400;
  white-space: nowrap;

  &.is-stale {
    color: var(--color-warning);
    font-weight: 600;
  }
}

.map-line {
  stroke: var(--tone-text);
  stroke-width: 5;

  &:hover,
  &.is-selected {
    stroke-width: 7;
  }
}

.map :is(.map-line, .map-circle):focus {
  outline: none;
}

.map .leaflet-pane > svg path.map-circle {
  fill: var(--tone-text);
  fill-opacity: var(--map-circle-opacity, 0.1);
  stroke: var(--tone-text);
  stroke-width: 2;

  /* A click inside a circle belongs to the map. */
  &.leaflet-interactive {
    pointer-events: stroke;
  }
  &:hover,
  &.is-selected {
    stroke-width: 4;
  }
}

.map-pin::before {
  content: '';
  position: absolute;
  inset: 0 0 8px;
  border: 2.5px solid var(--color-on-brand);
  border-radius: 50% 50% 0;
  background: radial-gradient(
    var(--color-on-brand) 5.5px,
    var(--color-action) 6.5px
  );
  box-shadow: 1px 1px 3px rgb(7 25 82 / 35%);
  rotate: 45deg;
}
