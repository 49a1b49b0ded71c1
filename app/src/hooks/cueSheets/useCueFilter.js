import { cueSheetLines } from '@wingcall/rules/cues/cueSheet.js';
import { departmentName } from '@wingcall/rules/departments.js';
import { useMemo } from 'react';
import { CARD_TYPE_OPTIONS } from '../../utils/options.js';
import { useOutline } from '../useOutline.js';
import { useDepartments, useViewer } from '../useProduction.js';

export const ALL = 'all';

/**
 * The filter that a link or a tap has `asked` for, among the departments and types that have cues.
 * Unasked, it is the viewer's own department.
 */
export function useCueFilter(runsheetId, asked) {
  const { steps } = useOutline(runsheetId);
  const departments = useDepartments();
  const viewer = useViewer();

  return useMemo(() => {
    const used = (field, filter) =>
      new Set(cueSheetLines(steps, filter).map(({ card }) => card[field]));
    const keys = used('department');
    const wanted = asked.department ? [asked.department] : viewer.departments;
    const department = wanted.find((key) => keys.has(key));
    const types = used('type', { department });
    return {
      filter: { department, type: types.has(asked.type) ? asked.type : undefined },
      departmentOptions: [
        ...new Set([...viewer.departments, ...departments.map(({ key }) => key), ...keys]),
      ]
        .filter((key) => keys.has(key))
        .map((key) => ({ value: key, label: departmentName(departments, key) })),
      typeOptions: CARD_TYPE_OPTIONS.filter(({ value }) => types.has(value)),
    };
  }, [steps, departments, viewer.departments, asked.department, asked.type]);
}
