/* The system font of an Android phone. Linux has none with these weights. */
@font-face {
  font-family: Roboto;
  font-weight: 100 900;
  src: url('@fontsource-variable/roboto/files/roboto-latin-wght-normal.woff2');
}

:root {
  color-scheme: light dark;
  font-family: Roboto, sans-serif;
}

* {
  scrollbar-width: none;
}

body {
  display: flex;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#e4e5ec, #141416);
}

#phone,
#panel {
  position: relative;
  display: flex;
  flex-direction: column;
  width: 100%;
  overflow: clip;
}

@media (width < 860px) {
  #panel {
    position: fixed;
    inset: 0;
  }

  #panel:not(.open) {
    display: none;
  }
}

@media (width >= 860px) {
  body {
    align-items: center;
    gap: 32px;
  }

  #phone,
  #panel {
    width: 390px;
    height: min(844px, 100dvh - 48px);
    border-radius: 24px;
  }

  #phone {
    border: 10px solid #000;
    border-radius: 36px;
    box-shadow:
      0 0 0 1px #ffffff26,
      0 24px 60px #00000040;
  }
}
