/** Scrolls just far enough to show the focused field and its error, if it is in this scroll view. */
export function revealFocusedField(scroller) {
  const field = scroller?.querySelector('input:focus, textarea:focus');
  field?.parentElement.scrollIntoView({ block: 'nearest' });
  field?.scrollIntoView({ block: 'nearest' });
}
