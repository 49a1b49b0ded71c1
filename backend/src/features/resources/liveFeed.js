import { Refusal } from '@wingcall/rules/errors.js';
import { RESOURCES } from '@wingcall/rules/resources.js';
import { id } from '@wingcall/rules/schemas.js';
import { formatCursor } from '@wingcall/rules/sync/cursor.js';
import { z } from 'zod';
import { ACCESS } from '../../http/access.js';
import { changesFor } from '../../sync/changes.js';

const isSameForEveryone = ({ rows, departures }) =>
  [...Object.keys(rows), ...departures.map(({ kind }) => kind)].every(
    (kind) => RESOURCES[kind].isSameForEveryone
  );

/** Sends each commit to the sockets in `production:<id>`, in order, filtered for each viewer. */
export function createLiveFeed({ sync, hub, bus }) {
  const feeds = new Map();
  const watchersOf = (productionId) => hub.inChannel(`production:${productionId}`);

  /** The watcher's membership, or null after telling them that it has ended. */
  async function viewerOrDismiss(connection, productionId) {
    try {
      return await connection.viewerOf(productionId);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (watchersOf(productionId).has(connection))
        connection.send({ type: 'removed', productionId });
      connection.leave(`production:${productionId}`);
      return null;
    }
  }

  async function share(productionId, from, { position, summary }) {
    const head = {
      type: 'changes',
      productionId,
      from: formatCursor(from),
      cursor: formatCursor(position),
    };
    const common =
      isSameForEveryone(summary) && hub.encode({ ...head, ...changesFor(null, summary) });
    const changedMembers = new Set(summary.rows.members?.map((member) => member.userId));

    async function tell(connection) {
      if (changedMembers.has(connection.userId)) connection.forgetViewer(productionId);
      const viewer = await viewerOrDismiss(connection, productionId);
      if (!viewer) return;
      if (viewer.accessSeq > from.seq)
        connection.send({ ...head, ...(await sync.pull(viewer, productionId)) });
      else connection.send(common || { ...head, ...changesFor(viewer, summary) });
    }
    await Promise.all([...watchersOf(productionId)].map(tell));
  }

  /** Runs a step after the feed's earlier ones. Each takes the position sent so far, and moves it. */
  function advance(productionId, step) {
    const next = (feeds.get(productionId) ?? sync.positionOf(productionId)).then(step);
    feeds.set(productionId, next);
    next.catch(() => {
      // A watcher must never miss a change unawares: closing makes it reconnect and pull.
      if (feeds.get(productionId) === next) feeds.delete(productionId);
      for (const { socket } of watchersOf(productionId)) socket.close();
    });
    return next;
  }

  bus.subscribe('changed', ({ productionId, position, summary }) => {
    if (watchersOf(productionId).size === 0) return feeds.delete(productionId);
    return advance(productionId, async (sent) => {
      if (position?.seq <= sent.seq) return sent;
      // Only this process's own commits come with their position and summary.
      const isAtHand = position?.seq === sent.seq + 1;
      const changes = isAtHand ? { position, summary } : await sync.load(productionId, sent.seq);
      if (changes.position.seq > sent.seq) await share(productionId, sent, changes);
      return changes.position;
    });
  });

  bus.subscribe('access-changed', async ({ productionId, userId }) => {
    for (const connection of hub.inChannel(`user:${userId}`)) {
      connection.send({ type: 'productions' });
      if (watchersOf(productionId).has(connection)) await viewerOrDismiss(connection, productionId);
    }
  });

  bus.subscribe('deaf', () => feeds.clear());

  return [
    {
      type: 'watch',
      access: ACCESS.member,
      schema: z.object({ productionId: id }),
      async handle({ connection, frame: { productionId } }) {
        connection.join(`production:${productionId}`);
        return { cursor: formatCursor(await advance(productionId, (sent) => sent)) };
      },
    },
  ];
}
