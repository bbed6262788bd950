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

html,
body {
  height: 100%;
}

body {
  display: flex;
  flex-direction: column;
  margin: 0;
  overflow: hidden;
}

#root {
  display: flex;
  flex: 1;
  min-height: 0;
}

/*
 * On a phone a covered screen keeps its layout. In a browser the stack gives it `display: none`,
 * where its lists and sheets would measure zero and lose their positions.
 */
#root [style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* As on a phone, an inactive tab cannot take the focus. */
#root [aria-hidden='true'] [style*='visibility: visible'] {
  visibility: hidden !important;
}

body:has(> .phone-frame) {
  background: #dfe6ee;
}

.phone-frame {
  width: min(390px, 100%);
  height: min(844px, 100% - 32px);
  margin: auto;
  border: 0;
  border-radius: 16px;
  background: #fff;
  box-shadow: 0 0 0 8px #1c1c1e;
}
