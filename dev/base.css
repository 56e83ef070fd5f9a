/*
 * react-native-web's font stack is San Francisco, "Segoe UI", then Roboto. Where San Francisco is
 * missing, an installed Inter takes the second position, because its proportions are the closest.
 */
@font-face {
  font-family: "Segoe UI";
  font-weight: 400;
  src: local("Inter-Regular");
}
@font-face {
  font-family: "Segoe UI";
  font-weight: 500;
  src: local("Inter-Medium");
}
@font-face {
  font-family: "Segoe UI";
  font-weight: 600;
  src: local("Inter-SemiBold");
}
@font-face {
  font-family: "Segoe UI";
  font-weight: 700;
  src: local("Inter-Bold");
}

body {
  color: #f5f5f5;
  font:
    15px -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    sans-serif;
  -webkit-font-smoothing: antialiased;
  user-select: none;
}

/* A phone's scroll indicators take no layout width. */
* {
  scrollbar-width: none;
}

img {
  -webkit-user-drag: none;
}
