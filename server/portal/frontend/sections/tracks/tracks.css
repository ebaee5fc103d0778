.track-totals {
  display: grid;
  grid-template-columns: repeat(2, minmax(11rem, max-content)) minmax(0, 1fr);
  gap: var(--space-md);

  .stat {
    align-content: center;
  }
}

.card.activity-totals {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(6rem, 1fr));
  gap: var(--space-md) var(--space-lg);
  padding-block: var(--space-md);

  progress {
    display: block;
    height: 0.375rem;
    margin-block: var(--space-xs);
  }
}

.track-stats {
  white-space: nowrap;
}

.track-point {
  display: grid;
  gap: var(--space-sm);
  min-height: 5rem;

  dl {
    display: grid;
    grid-template-columns: 3fr 5fr 2fr;
    gap: var(--space-md);
  }
  dt {
    color: var(--color-secondary-text);
    font-size: var(--font-small);
  }
  dd {
    font-size: 1.125rem;
    font-variant-numeric: tabular-nums;
    font-weight: 700;
  }
}

.track-cursor {
  border: 3px solid var(--color-on-offline);
  border-radius: 50%;
  background: var(--color-offline);
  box-shadow:
    0 0 0 2px var(--color-on-brand),
    0 1px 6px rgb(0 0 0 / 50%);
}

.time-button {
  padding: var(--space-xs) 0.625rem;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-brand-container);
  color: var(--color-brand-text);
  font-size: var(--font-small);
  font-variant-numeric: tabular-nums;
  font-weight: 600;
  white-space: nowrap;

  &:hover,
  &[aria-current] {
    background: var(--color-action);
    color: var(--color-on-brand);
  }
}

.speed-chart {
  display: grid;
  grid-template: 6.5rem auto / auto minmax(0, 1fr);
  gap: var(--space-xs) var(--space-sm);
  margin-top: var(--space-sm);
  color: var(--color-secondary-text);
  font-size: 0.75rem;
  font-variant-numeric: tabular-nums;
}

.speed-chart-speeds {
  display: grid;
  align-content: space-between;
  margin-block: -0.7em;
  text-align: right;
}
.speed-chart-times {
  display: flex;
  grid-column: 2;
  justify-content: space-between;
}

.speed-chart-plot {
  position: relative;

  svg,
  input {
    position: absolute;
    inset: 0;
    width: 100%;
    height: 100%;
    margin: 0;
  }
  svg {
    overflow: visible;
  }
  svg * {
    vector-effect: non-scaling-stroke;
  }
  path {
    stroke: var(--color-divider);
  }
  polygon {
    fill: var(--color-brand-text);
    opacity: 0.14;
  }
  polyline {
    fill: none;
    stroke: var(--color-brand-text);
    stroke-linejoin: round;
    stroke-width: 2;
  }
  input {
    background: none;
    cursor: ew-resize;
    appearance: none;
  }

  input::-webkit-slider-thumb {
    width: 7px;
    height: 7rem;
    border: 1.5px solid var(--color-on-offline);
    border-radius: 4px;
    background: var(--color-offline);
    appearance: none;
  }

  input::-moz-range-thumb {
    width: 4px;
    height: 7rem;
    border: 1.5px solid var(--color-on-offline);
    border-radius: 4px;
    background: var(--color-offline);
  }
}

@media (width >= 1100px) {
  .columns.track-columns {
    grid-template-columns: minmax(0, 1fr) 22rem;
  }
}

@media (width < 1100px) {
  .track-totals {
    grid-template-columns: 1fr 1fr;
  }
  .activity-totals {
    grid-column: 1 / -1;
  }
}
