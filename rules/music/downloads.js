// A choice that has not reached the server has no `seq` yet, and is the newest.
const age = ({ seq }) => seq || Number.MAX_SAFE_INTEGER;

/** Makes `isWanted(numberId)` from a person's choices. Null asks about numbers still to come. */
export function readChoices(choices) {
  const latest = new Map();
  for (const { numberId, isWanted } of [...choices].sort((a, b) => age(a) - age(b))) {
    if (numberId === null) latest.clear();
    latest.set(numberId, isWanted);
  }
  return (numberId) => latest.get(numberId) ?? latest.get(null) ?? false;
}

/** The files that a person's devices keep: the Book's attachments, and the numbers that they chose. */
export function filesToKeep({ files, tracks, 'download-choices': choices }) {
  const isWanted = readChoices(choices.values());
  const audio = new Set(
    [...tracks.values()].filter(({ numberId }) => isWanted(numberId)).map(({ fileId }) => fileId)
  );
  return [...files.values()].filter(({ id, purpose }) => purpose === 'script' || audio.has(id));
}
