/* react-native-web draws a small Material switch. These rules give it the size of a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 22px !important;
}
