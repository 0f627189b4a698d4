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
