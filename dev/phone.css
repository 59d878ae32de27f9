:root {
  color-scheme: light dark;
  --top-inset: 54px;
  --bottom-inset: 28px;
}

/* A small phone has neither a sensor housing nor a home indicator. */
@media (max-width: 320px) {
  :root {
    --top-inset: 20px;
    --bottom-inset: 0px;
  }

  .home-indicator {
    display: none;
  }
}

html,
body,
#root {
  display: flex;
  flex: 1;
  height: 100%;
  min-width: 0;
  margin: 0;
  overflow: hidden;
  /* Inter is slightly wider than the iOS system font. */
  letter-spacing: -0.2px;
}

* {
  scrollbar-width: none;
}

input:focus {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element's padding. */
body > div[style*='safe-area-inset'] {
  padding-top: var(--top-inset) !important;
  padding-bottom: var(--bottom-inset) !important;
}

[data-testid='account-list'] {
  touch-action: pan-y !important;
}

.status-bar,
.home-indicator {
  position: fixed;
  z-index: 10000;
  pointer-events: none;
}

.status-bar {
  left: 13%;
  font: 600 min(16px, var(--top-inset) * 0.6) / var(--top-inset) 'Segoe UI';
}

.home-indicator {
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: CanvasText;
}
