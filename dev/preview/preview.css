@font-face {
  font-family: Pretendard-Regular;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
}
@font-face {
  font-family: Pretendard-Black;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Black.woff2');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: #000;
}

/* Korean breaks between words, as it does in the app on iOS. */
body {
  word-break: keep-all;
}

#root {
  display: flex;
}

input,
textarea {
  outline: none;
}

/* A phone keeps a covered screen laid out. With no height, its drawer would lose its position. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/*
 * A phone detaches an inactive tab, so its controls cannot take focus. `[style]` must be the
 * selector's subject: as an ancestor, every animation frame would restyle the descendants.
 */
[style*='z-index: -1']:has(> [aria-hidden='true']) {
  visibility: hidden;
}
