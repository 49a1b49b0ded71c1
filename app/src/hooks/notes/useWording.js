import { departmentName } from '@wingcall/rules/departments.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';
import { formatInZone, zoneNameIfForeign } from '@wingcall/rules/zones.js';
import { memberName } from '../../utils/wording.js';
import { useNow } from '../useNow.js';
import { useProduction, useTable } from '../useProduction.js';

/** Puts people, departments and instants into words, for notes and reports. */
export function useWording() {
  const { departments, timeZone } = useProduction();
  const members = useTable('members');
  const now = useNow(MINUTE_MS);
  const nameOf = (userId) => memberName(members.get(userId));

  return {
    nameOf,
    namesOf: (userIds, keys) =>
      [...keys.map((key) => departmentName(departments, key)), ...userIds.map(nameOf)].join(', '),
    timeOf(instant) {
      const [day, year, time] = formatInZone(instant, timeZone, 'D MMM|YYYY|HH:mm').split('|');
      const [today, thisYear] = formatInZone(now, timeZone, 'D MMM|YYYY').split('|');
      if (year !== thisYear) return `${day} ${year}`;
      const clock = `${time} ${zoneNameIfForeign(instant, timeZone)}`.trim();
      return day === today ? clock : `${day}, ${clock}`;
    },
  };
}
