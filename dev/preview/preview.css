@font-face {
  font-family: Inter-Regular;
  src: url('../../assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-ExtraBold;
  src: url('../../assets/fonts/Inter-ExtraBold.ttf');
}
@font-face {
  font-family: Inter-Black;
  src: url('../../assets/fonts/Inter-Black.ttf');
}
@font-face {
  font-family: JetBrainsMono-Bold;
  src: url('../../assets/fonts/JetBrainsMono-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html {
  height: 100%;
  background: #2a2d34;
}

/* The transform makes the phone-sized body contain fixed-position sheets. */
body {
  height: 100%;
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  transform: translateZ(0);
}

#root {
  display: flex;
  height: 100%;
}

* {
  scrollbar-width: none;
}

/* A phone draws no focus ring on inputs, and grows a multiline input with its text. */
input,
textarea {
  outline: none;
}

textarea {
  field-sizing: content;
}
