import { omit, pick, sameValue } from '@wingcall/rules/collections.js';
import { changedDetails, isCalled } from '@wingcall/rules/company/calls.js';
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

/** A change of details asks everyone but its author again. One of people asks only the newcomers. */
function confirmationsAfter({ before, row }, { author, members }) {
  const changed = changedDetails(before, row);
  if (changed.length > 0) {
    return {
      version: row.version + 1,
      previous: { ...row.previous, ...omit(pick(before, changed), ['isCancelled']) },
      confirmedIds: author ? [author.userId] : [],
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
      const patches = pairs
        .filter(({ before }) => before)
        .map((pair) => [pair.row, confirmationsAfter(pair, { author: change.viewer, members })]);
      await change.updateMany(
        KIND,
        patches.filter(([, patch]) => patch)
      );
    },

    async removing(change, rows) {
      const pairs = rows.map((before) => ({ before, row: null }));
      await notices.queue(change, pairs, await activeMembers(change));
    },

    async forgetConfirmations(change, userId) {
      const calls = (await change.list(KIND)).filter((call) => call.confirmedIds.includes(userId));
      const without = ({ confirmedIds }) => confirmedIds.filter((id) => id !== userId);
      await change.updateMany(
        KIND,
        calls.map((call) => [call, { confirmedIds: without(call) }])
      );
    },
  };
}
