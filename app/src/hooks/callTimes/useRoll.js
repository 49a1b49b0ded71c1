import { hasConfirmed, isCalled } from '@wingcall/rules/company/calls.js';
import { useMembers } from '../members/useMembers.js';
import { useViewer } from '../useProduction.js';

/** Those who are called, as `confirmed` and `waiting`. Only editors are sent others' answers. */
export function useRoll(call) {
  const viewer = useViewer();
  const called = useMembers().filter((member) => isCalled(call, member));
  const confirmedIds = new Set(call.confirmedIds);
  if (hasConfirmed(call, viewer)) confirmedIds.add(viewer.userId);
  return {
    confirmed: called.filter(({ userId }) => confirmedIds.has(userId)),
    waiting: called.filter(({ userId }) => !confirmedIds.has(userId)),
  };
}
