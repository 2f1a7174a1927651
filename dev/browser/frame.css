/* On a wide window the body is the phone's screen. React Native's Modal is a
   fixed child of the body, and the transform keeps it inside. */
@media (min-width: 760px) {
  html {
    --screen-height: min(844px, 100vh - 40px);
    --margin: calc((100vh - var(--screen-height)) / 2);
    --radius: 42px;
    overflow: hidden;
    background: #e9eaf2;
  }

  body {
    width: 390px;
    height: var(--screen-height);
    margin: var(--margin) 0 0 round(50vw - 360px, 1px);
    transform: translateX(0);
    border-radius: var(--radius);
    background: #0b0c14;
    box-shadow:
      0 0 0 9px #0b0c14,
      0 0 0 11px #55586b,
      0 24px 60px 8px rgb(8 16 65 / 30%);
  }

  #app,
  body > div:not(#app) > div {
    clip-path: inset(0 round var(--radius));
  }

  /* The camera's cut-out and the home bar. */
  body::before,
  body::after {
    content: '';
    position: fixed;
    z-index: 10000;
    border-radius: 16px;
    pointer-events: none;
  }

  body::before {
    inset: 10px 140px auto;
    height: 28px;
    background: #000;
  }

  body::after {
    inset: auto 128px 8px;
    height: 5px;
    background: #80839a;
  }

  /* A desktop has no env(safe-area-inset-*), so give whatever measures them a
     phone's. They count from the window's edges. */
  [style*='safe-area-inset'] {
    padding-top: calc(var(--margin) + 47px) !important;
    padding-bottom: calc(var(--margin) + 24px) !important;
  }
}
