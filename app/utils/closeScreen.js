/**
 * Goes back if the screen of `navigation` is still in front. After a double tap, or once the member has left during a
 * request, a plain `goBack` would close another screen.
 */
export function closeScreen(navigation) {
  if (navigation.isFocused()) navigation.goBack();
}
