@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

/* For scripts that Barlow lacks. Phones fall back to their own sans serif. */
@font-face {
  font-family: BarlowSemiCondensed-SemiBold;
  src: local('Roboto Medium'), local('Arial'), local('DejaVu Sans');
}

@font-face {
  font-family: BarlowSemiCondensed-SemiBold;
  src: url('../assets/fonts/BarlowSemiCondensed-SemiBold.ttf');
}

@font-face {
  font-family: TallywardFigures;
  src: url('../assets/fonts/TallywardFigures.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
  background: #121212;
}

#root {
  display: flex;
  height: 100%;
  overflow: hidden;
}

.fill {
  position: absolute;
  width: 100%;
  height: 100%;
}

/* Chromium will not scroll a sideways view by touch while its other axis is hidden. */
[data-testid='sheet-body'] {
  overflow-x: auto !important;
}

/* As on a phone, a change in one panel is laid out and drawn within it. */
[data-testid^='panel-'] {
  contain: strict;
}

/* react-native-web ignores thumbColor on a switch that is on. */
[role='switch'] div:has(+ input) {
  background: #f5f5f5 !important;
}

/* React Navigation's browser back button is smaller than a thumb. */
[aria-label$='back'] {
  width: 44px;
  height: 44px;
  margin: 0 4px !important;
  justify-content: center;
}

/* A phone-sized frame on a desktop. */
@media (min-width: 600px) and (pointer: fine) {
  body {
    display: grid;
    place-items: center;
    background: #26282c;
  }

  #root {
    width: 390px;
    height: clamp(568px, 100vh - 40px, 844px);
    border: 10px solid #000;
    border-radius: 28px;
  }
}
