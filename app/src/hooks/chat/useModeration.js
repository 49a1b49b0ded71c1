import { isOpen, judgesOf, openCases } from '@wingcall/rules/chat/moderation.js';
import { isAdmin } from '@wingcall/rules/roles.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';
import { useMemo } from 'react';
import { useMembers } from '../members/useMembers.js';
import { useNow } from '../useNow.js';
import { useAbilities, useRows, useRowsWhere, useViewer } from '../useProduction.js';

export function useOpenCases() {
  const reports = useRows('content-reports');
  const viewer = useViewer();
  return useMemo(() => (isAdmin(viewer) ? openCases(reports) : []), [reports, viewer]);
}

/** Returns a test of whether this person may decide about someone. */
export function useMayJudge() {
  const { canAdminister } = useAbilities();
  const members = useMembers();
  const { userId } = useViewer();
  return (subjectId) => canAdminister && judgesOf(subjectId, members).includes(userId);
}

/** This person's own reports that were decided since they last looked. */
export function useUnseenOutcomes() {
  const { canWrite } = useAbilities();
  const own = useRowsWhere('content-reports', 'reporterId', useViewer().userId);
  return own.filter((report) => canWrite && !isOpen(report) && !report.outcomeSeen);
}

/** The silences in force that this person may know of. The list renews just as their own ends. */
export function useSilences() {
  const [own] = useRowsWhere('silences', 'userId', useViewer().userId);
  const now = useNow(MINUTE_MS, own ? Date.parse(own.until) : 0);
  return { now, silences: useRows('silences').filter(({ until }) => Date.parse(until) > now) };
}
