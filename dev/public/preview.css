html,
body,
#root {
  height: 100%;
  margin: 0;
  color-scheme: light dark;
}

#root {
  display: flex;
  overflow: clip;
  background: light-dark(#ffffff, #121212);
}

/* A phone has overlay scroll indicators and draws no outline around a focused text field. */
#root * {
  scrollbar-width: none;
}

#root :is(input, textarea) {
  resize: none;
  outline: none;
}

/*
 * On a phone a covered screen keeps its layout. The web stack gives it `display: none`, so its lists
 * measure every row as zero high and render all of them.
 */
#root [aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}

/* The device controls, the simulated system dialogs and the startup message. */
.device-ui {
  box-sizing: border-box;
  padding: 20px;
  background: light-dark(#ffffff, #1c1c1c);
  color: light-dark(#0a0a0a, #fafafa);
  font:
    14px/1.4 system-ui,
    sans-serif;
  pointer-events: auto;

  h2 {
    margin: 0 0 4px;
    font-size: 16px;
    font-weight: 700;
  }
  h3 {
    margin: 16px 0 4px;
    font-size: 12px;
    font-weight: 600;
    letter-spacing: 0.04em;
    text-transform: uppercase;
  }
  h3,
  p,
  small {
    color: light-dark(#525252, #b3b3b3);
  }
  p {
    margin: 0;
  }
  small {
    display: block;
    font-size: 12px;
    font-weight: 400;
  }
  label {
    display: flex;
    align-items: center;
    justify-content: space-between;
    gap: 12px;
    min-height: 36px;
  }

  button,
  select,
  input[type="date"] {
    padding: 6px 10px;
    border: 1px solid light-dark(#d4d4d4, #454545);
    border-radius: 10px;
    background: light-dark(#f5f5f5, #2a2a2a);
    color: inherit;
    font: inherit;
  }

  button {
    display: block;
    width: 100%;
    min-height: 36px;
    margin-top: 8px;
    font-weight: 600;
    cursor: pointer;
  }
  input[type="checkbox"] {
    width: 18px;
    height: 18px;
    accent-color: light-dark(#171717, #f5f5f5);
  }
}

dialog.device-ui {
  width: 288px;
  margin: auto;
  border: 0;
  border-radius: 24px;

  button,
  input[type="date"] {
    min-height: 48px;
  }
  &::backdrop {
    background: rgb(0 0 0 / 50%);
  }
}

#startup-message {
  position: fixed;
  inset: 45% 0 auto;
  background: none;
  text-align: center;
  &:empty {
    display: none;
  }
}

#device-controls {
  position: fixed;
  overflow-y: auto;
}

/* The app fills a narrow window, and the URL fragment #device-controls opens the controls over it. */
@media (width < 900px) {
  #device-controls {
    inset: 0;
    z-index: 1000;
  }
  #device-controls:not(:target) {
    display: none;
  }
}

/* The document itself takes the size of a phone, so that dialogs rendered into the body fit it. */
@media (width >= 900px) {
  html {
    --screen-height: min(844px, 100vh - 48px);
    --screen-left: calc(50vw - 375px);
    width: 390px;
    height: var(--screen-height);
    margin: calc((100vh - var(--screen-height)) / 2) 0 0 var(--screen-left);
    background: light-dark(#e5e5e5, #050505);
  }

  /* A transform makes the body the containing block of fixed elements. */
  body {
    transform: translate(0);
  }

  #root {
    border-radius: 20px;
    box-shadow: 0 0 0 8px light-dark(#171717, #333333);
  }
  #device-controls {
    top: 0;
    left: 430px;
    width: 320px;
    max-height: 100%;
    border-radius: 20px;
  }
  #device-controls .close-button {
    display: none;
  }
  dialog.device-ui {
    margin-left: calc(var(--screen-left) + 51px);
  }
}

/* Yoga's defaults, which react-native-web applies to views but not to text. */
@layer theme, base;
@layer base {
  #root [dir="auto"] {
    min-width: 0;
    flex-shrink: 0;
  }
}
