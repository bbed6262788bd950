@font-face {
  font-family: Roboto-Regular;
  src: url('../../assets/fonts/Roboto-Regular.ttf');
}

@font-face {
  font-family: Roboto-Italic;
  src: url('../../assets/fonts/Roboto-Italic.ttf');
}

@font-face {
  font-family: Roboto-Medium;
  src: url('../../assets/fonts/Roboto-Medium.ttf');
}

@font-face {
  font-family: Roboto-Bold;
  src: url('../../assets/fonts/Roboto-Bold.ttf');
}

html {
  display: flex;
  height: 100%;
}

body {
  display: flex;
  flex-direction: column;
  width: 100%;
  margin: 0;
  overflow: hidden;
  background: #fff;
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
}

/* A window wider than a tablet shows a phone. Containment keeps the app's dialogs inside it. */
@media (min-width: 1025px) and (pointer: fine) {
  html {
    background: #dfe6ee;
  }

  body {
    width: 390px;
    height: min(844px, 100% - 32px);
    margin: auto;
    border-radius: 16px;
    box-shadow: 0 0 0 8px #1c1c1e;
    contain: strict;
  }
}
