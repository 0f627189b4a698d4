/* Browser defaults that a phone does not have. */
svg text {
  font-family: Roboto, system-ui, sans-serif;
  user-select: none;
}
input,
textarea {
  outline: none;
}
::selection {
  background: rgb(110 145 240 / 35%);
}

/* A phone keeps each Svg as a bitmap, and moves it without painting it again. */
[role="img"] svg {
  will-change: transform;
}
