/** Scrolls just far enough to show the focused field, if it is in this scroll view. */
export function revealFocusedField(scroller) {
  const field = scroller?.querySelector('input:focus, textarea:focus');
  field?.scrollIntoView({ block: 'nearest' });
}
