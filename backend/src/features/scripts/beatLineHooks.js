import { refuseField } from '@wingcall/rules/errors.js';
import { NO_LINK } from './CueLinkService.js';

/** Lets a client link from the beat's side: its `bookAnchorId` becomes that anchor's `beatId`. */
export function createBeatLineHooks() {
  // The server also sets `bookAnchorId`, to follow the anchors. That must not lead them in turn.
  const requested = new WeakSet();

  return {
    async prepare(change, { row, values }) {
      const { bookAnchorId } = values;
      if (bookAnchorId === undefined || bookAnchorId === (row?.bookAnchorId ?? null)) return values;
      const anchor = bookAnchorId && (await change.load('anchors', bookAnchorId));
      if (anchor && (anchor.kind !== 'cue' || anchor.visibility !== 'company'))
        throw refuseField('bookAnchorId', 'Choose a cue anchor that the whole company can see.');
      requested.add(change);
      return values;
    },

    async written(change, pairs) {
      const pair = pairs.find(
        ({ before, row }) => row.bookAnchorId !== (before?.bookAnchorId ?? null)
      );
      if (!pair || !requested.delete(change)) return;
      const { id: beatId, bookAnchorId, runsheetId, title } = pair.row;
      const anchor = await change.load('anchors', bookAnchorId ?? pair.before.bookAnchorId);
      if (!bookAnchorId) await change.update('anchors', anchor, NO_LINK);
      else if (anchor.beatId !== beatId)
        await change.update('anchors', anchor, {
          beatId,
          cardId: null,
          runsheetId,
          cueName: title,
        });
    },
  };
}
