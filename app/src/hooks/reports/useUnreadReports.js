import { useIsFocused } from '@react-navigation/native';
import { issuedAt, unreadState } from '@wingcall/rules/reports/unread.js';
import { useEffect } from 'react';
import { useActions, useStore, useUser } from '../useStore.js';

/** `unreadStateOf(report)` for the signed-in person, on this device. */
export function useUnreadStateOf() {
  const userId = useUser()?.id;
  const marks = useStore('readMarks', (state) => state.values);
  return (report) => unreadState(report, { userId, readAt: marks[report.id], since: marks.since });
}

/** Counts a report as read while it is in sight. */
export function useMarkRead(report) {
  const { keep } = useActions('readMarks');
  const isUnread = Boolean(useUnreadStateOf()(report));
  const isInSight = useIsFocused();
  useEffect(() => {
    if (isUnread && isInSight) keep(report.id, issuedAt(report));
  }, [isUnread, isInSight, keep, report]);
}
