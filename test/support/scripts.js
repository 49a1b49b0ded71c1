import assert from 'node:assert/strict';

/** The offsets of some words in a text: their first occurrence, or the `nth`. */
export function rangeOf(text, words, nth = 1) {
  let startOffset = -1;
  for (let count = 0; count < nth; count += 1) startOffset = text.indexOf(words, startOffset + 1);
  assert.ok(startOffset >= 0, `"${words}" is not in the text`);
  return { startOffset, endOffset: startOffset + words.length };
}

/** Marks words of a page, with only the fields that any client must send and those given. */
export const markWords = (person, page, words, { nth, ...fields } = {}, headers = {}) =>
  person.post(
    `/productions/${page.productionId}/anchors`,
    {
      ...{ pageId: page.id, kind: 'note', body: `On ${words}`, visibility: 'company' },
      ...rangeOf(page.text, words, nth),
      ...fields,
    },
    headers
  );

export const HARBOUR = {
  scene: 'The harbour',
  text: `Fog on the water. A bell rings twice.

WREN. Will you row me over?

OSKAR. No.

WREN. For double the fare?

OSKAR. No.

WREN. For my mother's sake, who paid your debts?

OSKAR. No.

WREN. Then I shall swim, and you may explain it to the coroner.

She takes off her boots and sets them side by side on the quay.`,
};

export const ISLAND = {
  scene: 'The island',
  text: `Morning. Gulls quarrel over a crab.

ILSE. Somebody has left wet footprints all across my clean step.

WREN. They will dry before the post arrives.

ILSE. The post has not arrived since the winter of the long frost.`,
};
