:root {
  --top-inset: 47px;
  --bottom-inset: 34px;

  /* A frame whose scheme differs from its parent's gets a white backdrop. */
  color-scheme: light dark;
}

body {
  color-scheme: light;
}

/* Small phones have a plain status bar and no home indicator. */
@media (max-height: 700px) {
  :root {
    --top-inset: 24px;
    --bottom-inset: 0px;
  }

  .home-indicator {
    display: none;
  }
}

/* A page cannot set env(safe-area-inset-*), so the element that measures them is padded instead. */
[style*='safe-area-inset-top'] {
  padding: var(--top-inset) 0 var(--bottom-inset) !important;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

/* fontScaling.ts sets these variables. */
[data-scalable='true'] {
  --scale: min(var(--font-scale), var(--max-font-scale));

  font-size: calc(var(--font-size) * var(--scale)) !important;
  line-height: calc(var(--line-height) * var(--scale)) !important;

  /* A nested Text scales with its parent. */
  span {
    font-size: inherit !important;
    line-height: inherit !important;
  }
}

input:focus,
textarea:focus,
[tabindex='-1']:focus {
  outline: none;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 10001;
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  justify-content: space-between;
  height: var(--top-inset);
  padding: 0 calc(var(--top-inset) * 0.7);
  font: 15px BricolageGrotesque-SemiBold;
}

.status-time::before {
  content: attr(data-time);
}

.status-icons {
  display: flex;
  gap: 4px;
}

.home-indicator {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}

.system-scrim {
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 30%);
}

.system-dialog {
  display: grid;
  width: 270px;
  border-radius: 14px;
  background: light-dark(#f4f4f5, #2a2a2c);
  color: light-dark(black, white);
  color-scheme: light dark;
  font: 16px system-ui;
  text-align: center;

  p {
    margin: 20px;
    font-weight: 600;
  }

  button {
    height: 44px;
    border: 0;
    border-top: 1px solid rgb(128 128 128 / 30%);
    background: none;
    color: light-dark(#0060df, #5aa9ff);
    font: inherit;
    cursor: pointer;
  }
}
