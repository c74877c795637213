/** Locates the visible button whose accessible name is exactly `name`, or matches it if it is a RegExp. */
export function getButton(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

/** Locates the visible text input labelled exactly `name`. */
export function getTextbox(scope, name) {
  return scope.getByRole("textbox", { name, exact: true });
}

/** Locates `text` on the current screen. Screens lower in the stack stay in the document, hidden. */
export function getVisibleText(scope, text, options) {
  return scope.getByText(text, options).filter({ visible: true });
}
