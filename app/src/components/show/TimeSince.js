import { formatDuration } from '@wingcall/rules/time.js';
import { useNow } from '../../hooks/useNow.js';

/** "6 s" or "2:05" since a moment, as text that keeps itself current. */
export default function TimeSince({ moment }) {
  const seconds = Math.max(0, Math.floor((useNow(1000, moment) - moment) / 1000));
  return seconds < 60 ? `${seconds} s` : formatDuration(seconds);
}
