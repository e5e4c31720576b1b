/* Removes browser decoration that a phone does not draw. Metro omits this file on phones. */

input:focus,
textarea:focus {
  outline: none;
}

* {
  scrollbar-width: none;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}
