import { omit, pick, sameValue } from '@wingcall/rules/collections.js';
import { changedDetails, isCalled, isOver } from '@wingcall/rules/company/calls.js';
import { accessOf, isActive } from '@wingcall/rules/company/members.js';
import { Refusal } from '@wingcall/rules/errors.js';
import { checkDepartments, checkPeople } from '../members/checkRecipients.js';

const KIND = 'call-times';

async function confirm(change, call, version) {
  const { viewer } = change;
  if (call.confirmedIds.includes(viewer.userId)) return;
  if (version !== call.version) throw new Refusal('call_changed');
  if (call.isCancelled || !isCalled(call, viewer)) throw new Refusal('not_called');
  await change.update(KIND, call, { confirmedIds: [...call.confirmedIds, viewer.userId] });
}

function dropConfirmations(change, calls, hasLapsed) {
  const patches = calls.flatMap((call) => {
    const confirmedIds = call.confirmedIds.filter((userId) => !hasLapsed(call, userId));
    return confirmedIds.length < call.confirmedIds.length ? [[call, { confirmedIds }]] : [];
  });
  return change.updateMany(KIND, patches);
}

const askedAgain = (call, author) => ({
  version: call.version + 1,
  confirmedIds: author ? [author.userId] : [],
});

/** A change of details asks everyone but its author again. One of people asks only the newcomers. */
function confirmationsAfter({ before, row }, { author, baseSeq, members }) {
  const changed = changedDetails(before, row);
  if (changed.length > 0) {
    // An edit made offline may land on a change that its author has never seen.
    const isBehind = baseSeq < before.seq && !before.confirmedIds.includes(author?.userId);
    return {
      ...askedAgain(row, !isBehind && author),
      previous: { ...row.previous, ...omit(pick(before, changed), ['isCancelled']) },
    };
  }
  const isReleased = (member) => isCalled(before, member) && !isCalled(row, member);
  const released = new Set(members.filter(isReleased).map(({ userId }) => userId));
  const confirmedIds = row.confirmedIds.filter((userId) => !released.has(userId));
  return confirmedIds.length < row.confirmedIds.length ? { confirmedIds } : null;
}

const onlyBookkeeping = ({ before, row }) =>
  before &&
  changedDetails(before, row).length === 0 &&
  ['memberIds', 'departments', 'roles'].every((field) => sameValue(before[field], row[field]));

/** The sync hooks of calls: checks, confirmations, and telling those affected. */
export function createCallService(notices) {
  const activeMembers = (change) => change.list('members', { status: 'active' });

  return {
    async prepare(change, { row, values: { confirmVersion, ...values } }) {
      await checkDepartments(change, 'departments', { row, values });
      await checkPeople(change, 'memberIds', { row, values });
      if (row && confirmVersion) await confirm(change, row, confirmVersion);
      return values;
    },

    async written(change, allPairs) {
      const pairs = allPairs.filter((pair) => !onlyBookkeeping(pair));
      if (pairs.length === 0) return;
      const members = await activeMembers(change);
      await notices.queue(change, pairs, members);
      const { viewer: author, edit } = change;
      const circumstances = { author, baseSeq: edit.baseSeq, members };
      // Those who had confirmed a deleted call have since been told that it is cancelled.
      const ifRestored = (call) =>
        author && call.createdAt < change.now && askedAgain(call, author);
      const patches = pairs.map((pair) => [
        pair.row,
        pair.before ? confirmationsAfter(pair, circumstances) : ifRestored(pair.row),
      ]);
      await change.updateMany(
        KIND,
        patches.filter(([, patch]) => patch)
      );
    },

    async removing(change, rows) {
      const pairs = rows.map((before) => ({ before, row: null }));
      await notices.queue(change, pairs, await activeMembers(change));
    },

    /** A new role or department changes a person's calls as surely as editing them does. */
    async followMembers(change, pairs) {
      const moves = pairs.filter(
        ({ before, row }) => isActive(before) && !sameValue(accessOf(before), accessOf(row))
      );
      if (moves.length === 0) return;
      const now = Date.parse(change.now);
      const ahead = (await change.list(KIND)).filter((call) => !isOver(call, now));
      await notices.queueMoves(change, moves, ahead);
      await dropConfirmations(change, ahead, (call, userId) =>
        moves.some(({ row }) => row.userId === userId && !(isActive(row) && isCalled(call, row)))
      );
    },

    forgetConfirmations: async (change, erasedId) =>
      dropConfirmations(change, await change.list(KIND), (call, userId) => userId === erasedId),
  };
}
