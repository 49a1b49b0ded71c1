import { departmentsAs } from '@wingcall/rules/company/members.js';
import { ROLE_NAMES } from '@wingcall/rules/roles.js';
import { useWatch } from 'react-hook-form';
import { useDepartments } from '../../hooks/useProduction.js';
import { departmentOptions, optionsFrom } from '../../utils/options.js';
import { FormField, Picker } from '../kit/index.js';

const PERFORMS = 'Follows the show, confirms calls and keeps private marks in the Book.';
const ROLE_HINTS = {
  admin: 'Does all that a stage manager does, and manages members and moderation.',
  stageManager: 'Edits runsheets, the Book, calls and reports, and calls the show.',
  crew: 'Follows the show on their department’s cues and shares marks in the Book.',
  cast: PERFORMS,
  musician: PERFORMS,
};

/** What an admin decides about a person: role, departments and title. */
export default function MemberFields({ form }) {
  const departments = useDepartments();
  const role = useWatch({ control: form.control, name: 'role' });

  function handleRole(chosen) {
    form.setValue('departments', departmentsAs(chosen, form.getValues(), departments));
    form.setValue('role', chosen);
  }

  return (
    <>
      <FormField
        form={form}
        name="role"
        as={Picker}
        label="Role"
        hint={ROLE_HINTS[role]}
        options={optionsFrom(ROLE_NAMES)}
        onChange={handleRole}
      />
      {departments.length > 0 && (
        <FormField
          multiple
          form={form}
          name="departments"
          as={Picker}
          label="Departments"
          options={departmentOptions(departments)}
        />
      )}
      <FormField form={form} name="title" label="Title or character" hint="Optional" />
    </>
  );
}
