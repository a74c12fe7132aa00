@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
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
