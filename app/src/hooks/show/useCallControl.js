import { mayTakeCall } from '@wingcall/rules/show/calls.js';
import { leftRunningSince } from '@wingcall/rules/show/timing.js';
import { memberName } from '../../utils/wording.js';
import { useConfirmedAction } from '../useConfirmedAction.js';
import { useProductionApi, useRow, useViewer } from '../useProduction.js';
import { useServices } from '../useStore.js';
import { useVenueTime } from '../useVenueTime.js';

/** Taking the call, handing it over and ending the show. Each asks first. */
export function useCallControl({ session, show }) {
  const api = useProductionApi();
  const { clock } = useServices();
  const { dayAndTime } = useVenueTime();
  const viewer = useViewer();
  const { userId } = viewer;
  const caller = useRow('members', show.callerId);
  const patch = (values) => api.patch(`/sessions/${session.id}`, values);

  const ask = useConfirmedAction();

  function whatEndingDoes() {
    const lastCallAt = leftRunningSince(show, clock.now());
    return lastCallAt
      ? `Nothing has been called since ${dayAndTime(lastCallAt)}, so the timings stop there.`
      : 'The clock stops for everyone, and the timings are kept.';
  }

  const stopsCalling = `${show.callerId === userId ? 'Your other device' : memberName(caller)} will stop moving the show.`;
  return {
    mayTake: () => mayTakeCall(viewer, show, clock.now()),
    take: () =>
      ask({ title: 'Take the call?', message: stopsCalling, confirmLabel: 'Take the call' }, () =>
        patch({ callerId: userId })
      ),
    handTo: (member) =>
      ask(
        {
          title: `Hand the call to ${memberName(member)}?`,
          message: 'Everyone follows them from this beat on.',
          confirmLabel: 'Hand over',
        },
        () => patch({ callerId: member.userId })
      ),
    /** The calling device ends by a call of its own, so that it need not be online. */
    end: (endHere) =>
      ask(
        {
          title: `End the ${session.kind}?`,
          message: whatEndingDoes(),
          confirmLabel: 'End',
        },
        endHere ?? (() => patch({ state: 'ended' }))
      ),
  };
}
