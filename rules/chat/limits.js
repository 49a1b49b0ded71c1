export const CHAT_LIMITS = {
  pageSize: 50,
  /** A device keeps this many of each room, which is enough to count unread messages up to "99+". */
  keptPerRoom: 100,
  /** Past this many changes, a returning device starts afresh instead of catching up. */
  catchUpChanges: 500,
  quoteChars: 160,
  commentChars: 1_000,
  searchChars: 200,
  photosAtOnce: 10,
  reportsToHide: 3,
  longestSilenceMinutes: 30 * 24 * 60,
  flood: { points: 60, seconds: 30 },
};
