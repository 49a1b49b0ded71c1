import { departmentName } from '@wingcall/rules/departments.js';
import { formatInZone, zoneNameIfForeign } from '@wingcall/rules/zones.js';
import { memberName } from '../../utils/wording.js';
import { useProduction, useTable } from '../useProduction.js';
import { useServices } from '../useStore.js';

/** Puts people, departments and instants into words, for notes and reports. */
export function useWording() {
  const { departments, timeZone } = useProduction();
  const members = useTable('members');
  const { clock } = useServices();
  const nameOf = (userId) => memberName(members.get(userId));

  return {
    nameOf,
    namesOf: (userIds, keys) =>
      [...keys.map((key) => departmentName(departments, key)), ...userIds.map(nameOf)].join(', '),
    timeOf(instant) {
      const [day, year, time] = formatInZone(instant, timeZone, 'D MMM|YYYY|HH:mm').split('|');
      const [today, thisYear] = formatInZone(clock.now(), timeZone, 'D MMM|YYYY').split('|');
      if (year !== thisYear) return `${day} ${year}`;
      const named = `${time} ${zoneNameIfForeign(instant, timeZone)}`.trim();
      return day === today ? named : `${day}, ${named}`;
    },
  };
}
