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

/* A browser decodes a whole font before it draws any text, so the common characters come apart. */
@font-face {
  font-family: Pretendard-Regular;
  src: url('pretendard/dist/web/static/woff-subset/Pretendard-Regular.subset.woff');
}
@font-face {
  font-family: Pretendard-Bold;
  src: url('pretendard/dist/web/static/woff-subset/Pretendard-Bold.subset.woff');
}
@font-face {
  font-family: Pretendard-Black;
  src: url('pretendard/dist/web/static/woff-subset/Pretendard-Black.subset.woff');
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

/* As in the app on iOS, Korean breaks between words, and only text that asks for it is selectable. */
body {
  user-select: none;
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
  z-index: -1;
}

/* A phone does not draw or focus a covered screen, an inactive tab or a page that is off screen. */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'],
[data-testid='inactive-page'] {
  content-visibility: hidden;
}

/* A phone moves a view without drawing it again. */
[data-testid='map-plane'] {
  will-change: transform;
}
