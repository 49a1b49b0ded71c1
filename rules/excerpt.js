/** The start of a text on one line, at most `most` units long and never half an emoji. */
export function excerpt(text, most) {
  const flat = text.replace(/\s+/g, ' ').trim();
  if (flat.length <= most) return flat;
  return `${flat.slice(0, most - 1).replace(/[\ud800-\udbff]$/, '')}…`;
}
