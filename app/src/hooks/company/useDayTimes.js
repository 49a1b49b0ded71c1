import { dayTimes } from '@wingcall/rules/company/dayWording.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';
import { dateInZone } from '@wingcall/rules/zones.js';
import { useMemo } from 'react';
import { useNow } from '../useNow.js';
import { useProduction } from '../useProduction.js';

/** `dayTimes` for this production. It stays the same object until the venue's midnight. */
export function useDayTimes() {
  const { timeZone } = useProduction();
  const today = dateInZone(useNow(MINUTE_MS), timeZone);
  return useMemo(() => dayTimes(timeZone, today), [timeZone, today]);
}
