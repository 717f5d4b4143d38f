/* Makes the browser preview resemble a phone. Native bundles ignore this file. */

input:focus,
textarea:focus {
  outline: none;
}

/* A native header insets its buttons. */
[data-testid='header-button'] {
  margin-inline: 12px !important;
}

/* react-native-web draws a switch as a track, a thumb and a transparent input. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > div:first-child {
    height: 100%;
    border-radius: 16px !important;
  }

  > div:nth-child(2) {
    top: 2px;
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    background: #fff !important;
  }

  &:has(> input:checked) > div:nth-child(2) {
    left: 22px;
  }
}

dialog {
  --separator: 1px solid light-dark(#d1d1d6, #48484a);

  color-scheme: light dark;
  width: 280px;
  padding: 20px 0 0;
  border: 0;
  border-radius: 14px;
  background: light-dark(#f7f7f8, #2c2c2e);
  color: light-dark(#000, #fff);
  font:
    13px/18px system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

dialog::backdrop {
  background: #0007;
}

dialog h2 {
  margin: 0 16px;
  font-size: 17px;
  line-height: 22px;
}

dialog p {
  margin: 4px 16px 0;
  white-space: pre-line;
}

dialog form {
  display: flex;
  margin-top: 20px;
  border-top: var(--separator);
}

dialog button {
  flex: 1;
  min-height: 44px;
  padding: 8px;
  border: 0;
  outline: none;
  background: none;
  color: light-dark(#0060d0, #5aa7f2);
  font:
    16px/20px system-ui,
    sans-serif;
}

dialog button + button {
  border-left: var(--separator);
  font-weight: 600;
}

dialog button:focus-visible {
  text-decoration: underline;
}

dialog button.destructive {
  color: light-dark(#c0362c, #ff7b72);
}
