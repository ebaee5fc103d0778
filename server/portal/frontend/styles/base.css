@font-face {
  font-family: Figtree;
  font-weight: 400;
  font-display: swap;
  src: url('../../../../assets/fonts/Figtree-Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url('../../../../assets/fonts/Figtree-SemiBold.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 700;
  font-display: swap;
  src: url('../../../../assets/fonts/Figtree-Bold.ttf');
}

:root {
  --control-height: 2.75rem;
  --font-compact: 0.9375rem;
  --font-caption: 0.8125rem;
  --radius-small: 6px;
  --color-subtle-outline: color-mix(
    in srgb,
    var(--color-outline) 45%,
    transparent
  );
  --shadow-card: 0 1px 2px rgb(7 25 82 / 6%);
  --shadow-floating: 0 2px 6px rgb(0 0 0 / 10%), 0 10px 32px rgb(0 0 0 / 16%);
  --color-hover: color-mix(
    in srgb,
    var(--color-brand-container) 45%,
    var(--color-card)
  );
  /* Leaflet's controls reach 1000. */
  --layer-overlay: 1100;
  accent-color: var(--color-action);
}

*,
::before,
::after {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-page);
  color: var(--color-text);
  font:
    var(--font-body) / 1.4 Figtree,
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
}

h1,
h2,
p,
dl,
dd {
  margin: 0;
}

h1 {
  font-size: 1.75rem;
  line-height: 1.2;
  letter-spacing: -0.01em;
}

h2 {
  font-size: 1.125rem;
}

strong {
  font-weight: 600;
}

a {
  color: var(--color-brand-text);
  text-underline-offset: 0.2em;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

button,
summary {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--focus-color, var(--color-brand-text));
  outline-offset: 2px;
}

main:focus-visible {
  outline: none;
}

[hidden] {
  display: none !important;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
  vertical-align: -0.25em;
}
