/* React Navigation lets the page scroll, instead of each screen, when its stack is exactly as large as the body. */
html body {
  height: 0;
}

/* Keeps the preview as narrow as a phone in a desktop browser. */
#root {
  position: fixed;
  inset: 0;
  max-width: 430px;
  margin: 0 auto;
  box-shadow: 0 0 0 1px rgb(128 128 128 / 25%);
}

/* A multiline field grows with its text, as it does on a phone. */
textarea {
  field-sizing: content;
}

/* A phone's text field has no focus ring and no minimum width. */
input,
textarea {
  min-width: 0;
  outline: none;
}
