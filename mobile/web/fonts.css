@font-face {
  font-family: Inter-Regular;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-ext-400-normal.woff2');
  unicode-range: U+100-151, U+154-24F, U+1E00-1EFF;
}

@font-face {
  font-family: Inter-Regular;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-400-normal.woff2');
  unicode-range: U+0-FF, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: Inter-SemiBold;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-ext-600-normal.woff2');
  unicode-range: U+100-151, U+154-24F, U+1E00-1EFF;
}

@font-face {
  font-family: Inter-SemiBold;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-600-normal.woff2');
  unicode-range: U+0-FF, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212;
}

@font-face {
  font-family: Inter-Bold;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-ext-700-normal.woff2');
  unicode-range: U+100-151, U+154-24F, U+1E00-1EFF;
}

@font-face {
  font-family: Inter-Bold;
  font-display: swap;
  src: url('@fontsource/inter/files/inter-latin-700-normal.woff2');
  unicode-range: U+0-FF, U+152-153, U+2000-206F, U+20AC, U+2122, U+2212;
}
