@import '../fonts.css';

:root {
  --brand: #026f7b;
  --brand-container: #ddf0f2;
  --secondary-text: #565461;
}

body {
  margin: 0;
  background: #e3ebed;
  color: #071952;
  font:
    14px/1.4 Figtree-Regular,
    sans-serif;
}

main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 40px;
  padding: 16px 24px;
}

iframe {
  border: 12px solid #0e1b25;
  border-radius: 44px;
  background: #0e1b25;
  box-shadow: 0 16px 40px #0e1b2540;
}

aside {
  flex: 1 1 380px;
  max-width: 800px;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin: 4px 0 16px;
}

header img {
  width: 48px;
}

header a {
  margin-left: auto;
  color: var(--brand);
  font-family: Figtree-SemiBold;
}

h1,
h2,
b {
  margin: 0;
  font-family: Figtree-Bold;
  font-weight: normal;
}

h1 {
  font-size: 22px;
}

h2 {
  display: flex;
  align-items: center;
  gap: 8px;
  font-size: 16px;
}

h2 svg {
  width: 20px;
  fill: var(--brand);
}

p {
  margin: 0;
  color: var(--secondary-text);
  font-variant-numeric: tabular-nums;
  overflow-wrap: anywhere;
}

p[role='alert'] {
  margin-top: 8px;
  color: #c81414;
}

.cards {
  columns: 360px;
  gap: 16px;
}

.card {
  display: grid;
  gap: 10px;
  margin-bottom: 16px;
  padding: 16px;
  border-radius: 12px;
  background: white;
  break-inside: avoid;
}

.row {
  display: flex;
  align-items: center;
  gap: 8px;
  min-height: 28px;
}

.row > span {
  flex: 0 0 96px;
  color: var(--secondary-text);
}

.row > b {
  flex: 0 0 64px;
  text-align: right;
}

.row > :is(input, select),
.buttons > button,
.segments,
.segments > button {
  flex: 1;
  min-width: 0;
}

input,
select {
  accent-color: var(--brand);
  color: inherit;
  font: inherit;
}

input[name],
select {
  padding: 8px;
  border: 1px solid #79747e;
  border-radius: 8px;
  background: white;
}

button {
  padding: 10px 12px;
  border: 0;
  border-radius: 8px;
  background: var(--brand-container);
  color: var(--brand);
  font: 14px Figtree-SemiBold;
  white-space: nowrap;
  cursor: pointer;
}

button:hover {
  filter: brightness(0.96);
}

button:disabled {
  opacity: 0.5;
  cursor: default;
}

.segments {
  display: flex;
  padding: 2px;
  border-radius: 10px;
  background: #f2f6f7;
}

.segments > button {
  padding: 8px 4px;
  background: none;
  color: var(--secondary-text);
}

button.primary,
.segments > button[aria-pressed='true'] {
  background: var(--brand);
  color: white;
}
