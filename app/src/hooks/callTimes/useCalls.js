import { outlookFor, overlapsOf } from '@wingcall/rules/company/calls.js';
import { isEditor } from '@wingcall/rules/roles.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';
import { useMemo } from 'react';
import { memoByIdentity } from '../../utils/tableViews.js';
import { useMembers } from '../members/useMembers.js';
import { useAction } from '../useAction.js';
import { useNow } from '../useNow.js';
import { useAbilities, useEditor, useTable, useViewer } from '../useProduction.js';

const byStart = (a, b) => ((a.at === b.at ? a.id < b.id : a.at < b.at) ? -1 : 1);
export const inTimeOrder = memoByIdentity((table) => [...table.values()].sort(byStart));

const RUN_LENGTH = 100;
const endOf = ({ at, endsAt }) => endsAt ?? at;
const inRuns = memoByIdentity((calls) =>
  Array.from({ length: Math.ceil(calls.length / RUN_LENGTH) }, (_, index) => {
    const run = calls.slice(index * RUN_LENGTH, (index + 1) * RUN_LENGTH);
    return { run, from: run[0].at, until: run.map(endOf).sort().at(-1) };
  })
);

/** The calls that could overlap this one, so that a row need not read the whole season. */
const callsAround = (call, calls) =>
  inRuns(calls)
    .filter(({ from, until }) => from <= endOf(call) && until >= call.at)
    .flatMap(({ run }) => run);

export const useCalls = () => inTimeOrder(useTable('call-times'));

/** `outlookFor` the signed-in person, with the `now` that it holds for. An archive asks nothing. */
export function useOutlook() {
  const viewer = useViewer();
  const calls = useCalls();
  const now = useNow(MINUTE_MS);
  const { canWrite } = useAbilities();
  return useMemo(
    () => ({ ...outlookFor(viewer, calls, now), ...(!canWrite && { unconfirmed: [] }), now }),
    [viewer, calls, now, canWrite]
  );
}

/** Those who schedule see everyone's overlaps, and others their own. */
export function useOverlaps(call) {
  const viewer = useViewer();
  const members = useMembers();
  const calls = useCalls();
  return useMemo(
    () =>
      call ? overlapsOf(call, callsAround(call, calls), isEditor(viewer) ? members : [viewer]) : [],
    [call, calls, members, viewer]
  );
}

/** `confirmCalls(calls)` works offline. It names each version seen, so a later change asks again. */
export function useConfirmCalls() {
  const editor = useEditor();
  const [confirmCalls] = useAction(async (calls) => {
    for (const call of calls)
      await editor.update('call-times', call, { confirmVersion: call.version });
  });
  return confirmCalls;
}

/** The calls that follow this one in its weekly run. */
export function useLaterWeeks(call) {
  const calls = useCalls();
  if (!call?.seriesId) return [];
  return calls.filter(({ seriesId, at }) => seriesId === call.seriesId && at > call.at);
}
