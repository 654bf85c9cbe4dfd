/* A multiline TextInput grows with its content on a phone. A textarea has to opt in. */
textarea {
  field-sizing: content;
}
