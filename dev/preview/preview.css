html,
body,
#root {
  height: 100%;
  margin: 0;
}
#root {
  display: flex;
  overflow: hidden;
}
/* Fields draw their own focus border, as they do on a phone. */
input,
textarea {
  outline: none;
}
/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}
@font-face {
  font-family: Inter-Regular;
  src: url('../../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../../src/assets/fonts/Inter-Bold.ttf');
}
/* Under display: none, FlashList measures rows as 0 px and mounts all of them. */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
/* A phone detaches inactive tabs. The browser only stacks them behind the active one. */
[aria-hidden='true'][style*='z-index: -1'] {
  visibility: hidden;
}
/* react-native-web's modals and spinners ignore this preference. */
@media (prefers-reduced-motion) {
  * {
    animation-duration: 0s !important;
    transition-duration: 0s !important;
  }
}
/* See fontScale.js. */
[style*='--font-scale'] {
  font-size: calc(var(--font-size) * var(--font-scale)) !important;
  line-height: calc(var(--line-height) * var(--font-scale)) !important;
}
