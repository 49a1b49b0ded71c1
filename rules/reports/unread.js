/** When a published report last changed for its readers. */
export const issuedAt = (report) => report.correctedAt ?? report.publishedAt;

/**
 * "new" or "corrected" if a report was sent to this person and they have not read it as it stands.
 * `readAt` is its `issuedAt` when they last did. Nothing counts from before `since`.
 */
export function unreadState(report, { userId, readAt, since }) {
  // Only editors are sent `readerIds`, and only they can have a report that was not sent to them.
  const isSent = report.publishedAt && (report.readerIds?.includes(userId) ?? true);
  const known = readAt ?? since;
  if (!isSent || report.authorId === userId || issuedAt(report) <= known) return null;
  return report.publishedAt <= known ? 'corrected' : 'new';
}
