@import '../fonts.css';

/* A small Android phone with gesture navigation. */
:root {
  --insets: 24px 0 16px;
  --status-bar-height: 24px;
  --status-bar-padding: 12px;
}

/* An iPhone with a notch. */
@media (min-height: 750px) {
  :root {
    --insets: 47px 0 34px;
    --status-bar-height: 47px;
    --status-bar-padding: 28px;
  }
}

@media (orientation: landscape) and (min-width: 750px) {
  :root {
    --insets: 0 47px 21px;
    --status-bar-height: 0px;
  }
}

/* react-native-safe-area-context measures the insets as this element's padding. */
body > div[style*='safe-area-inset'] {
  padding: var(--insets) !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  isolation: isolate;
  /* A phone selects only text that is marked `selectable`. */
  user-select: none;
}

/* A phone draws neither permanent scroll bars nor a focus ring in text fields. */
* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

#system-bars {
  position: fixed;
  inset: 0;
  pointer-events: none;
}

/* Black on a light background, white on a dark one. */
.contrasting {
  backdrop-filter: grayscale(1) brightness(0.9) contrast(100) invert(1);
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--status-bar-height);
  padding: 0 var(--status-bar-padding);
  overflow: hidden;
}

.status-bar > div {
  height: 17px;
}

.home-indicator {
  position: absolute;
  bottom: 6px;
  left: calc(50% - 64px);
  width: 128px;
  height: 4px;
  border-radius: 2px;
}

.date-picker {
  margin: 12px 16px;
  padding: 12px;
  border: 1px solid #79747e;
  border-radius: 8px;
  color-scheme: light dark;
  font: 16px Figtree-Regular;
}
