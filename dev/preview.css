/* react-native-web draws a small Material switch. These rules give it the look of a phone's. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;
}

div:has(> input[role='switch']) > div:first-child {
  height: 100% !important;
  border-radius: 16px !important;
}

div:has(> input[role='switch']) > div:nth-child(2) {
  top: 2px !important;
  left: 2px !important;
  width: 27px !important;
  height: 27px !important;
  margin: 0 !important;
  background-color: white !important;
}

div:has(> input[role='switch']:checked) > div:nth-child(2) {
  left: 22px !important;
}

/* In a wide window, expo-router draws every modal route as a centered dialog. */
[data-vaul-drawer] > [data-presentation='modal'] {
  inset: 0 !important;
  width: auto !important;
  max-width: none !important;
  height: auto !important;
  max-height: none !important;
  border-radius: 0 !important;
  transform: none !important;
  filter: none !important;
}

/* Only a sheet has an inline height. It stays at the bottom, as wide as its content. */
[data-vaul-drawer] > [data-presentation='modal'][style*='height: auto'] {
  top: auto !important;
  max-width: 600px !important;
  margin-inline: auto !important;
  border-radius: 32px 32px 0 0 !important;
}

/* In a narrow window, it gives a full-screen modal the corners of a sheet. */
[data-vaul-drawer] > [data-presentation='formSheet']:not([style*='height: auto']) {
  border-radius: 0 !important;
}

/* The default backdrop is invisible on the dark theme. */
:root {
  --expo-router-modal-overlay-background: rgb(0 0 0 / 55%);
}

/* Where both fit, the open dev panel is beside the app instead of over it. */
@media (min-width: 1200px) {
  #root > div:has([aria-label='Close dev panel']) {
    position: static;
    flex: none;
  }
}

/* A text field's own border shows its focus. */
input:not([role='switch']) {
  outline: none;
}

/*
 * A sheet or a dialog moves the focus to its scroll view when it opens. The focus ring appears
 * only after the Tab key has moved on to a control.
 */
[role='dialog'] div[tabindex='0']:not([role]) {
  outline: none;
}
