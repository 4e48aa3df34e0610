@font-face {
  font-family: Manrope-Medium;
  src: url('../../mobile/assets/fonts/Manrope-Medium.ttf');
}

@font-face {
  font-family: Manrope-Bold;
  src: url('../../mobile/assets/fonts/Manrope-Bold.ttf');
}

@font-face {
  font-family: Manrope-ExtraBold;
  src: url('../../mobile/assets/fonts/Manrope-ExtraBold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: #070a14;
  color-scheme: dark;
}

#app {
  display: flex;
  flex-direction: column;
}

/* A phone draws its scroll bars over the content. */
* {
  scrollbar-width: none;
}
