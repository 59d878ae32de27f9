/* Inter resembles the iOS system font. "Segoe UI" is in react-native-web's system font stack. */
@font-face {
  font-family: 'Segoe UI';
  font-weight: 100 900;
  src: url('@fontsource-variable/inter/files/inter-latin-opsz-normal.woff2') format('woff2');
}
