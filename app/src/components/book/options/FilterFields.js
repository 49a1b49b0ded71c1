import { VISIBILITY_NAMES } from '@wingcall/rules/book/marks.js';
import { ANCHOR_KIND_NAMES } from '@wingcall/rules/book/resources.js';
import { useDepartments } from '../../../hooks/useProduction.js';
import { departmentOptions, optionsFrom } from '../../../utils/options.js';
import { Picker } from '../../kit/index.js';

/** Chooses marks by kind, visibility and department. */
export default function FilterFields({ filter, onChange }) {
  const departments = useDepartments();
  const bound = (part) => ({
    multiple: true,
    value: filter[part],
    onChange: (chosen) => onChange({ ...filter, [part]: chosen }),
  });

  return (
    <>
      <Picker label="Kind" options={optionsFrom(ANCHOR_KIND_NAMES)} {...bound('kinds')} />
      <Picker
        label="Who sees it"
        options={optionsFrom(VISIBILITY_NAMES)}
        {...bound('visibilities')}
      />
      <Picker
        label="Department"
        options={departmentOptions(departments)}
        {...bound('departments')}
      />
    </>
  );
}
