import { findDepartment, newDepartmentKey } from '@wingcall/rules/departments.js';
import { refuseField } from '@wingcall/rules/errors.js';
import { department as schema, productions } from '@wingcall/rules/productions/resources.js';
import Trash from 'lucide-react-native/icons/trash';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useDepartments, useProductionApi, useRowsWhere } from '../../hooks/useProduction.js';
import { useIsOffline } from '../../hooks/useStore.js';
import OnlineButton from '../shell/OnlineButton.js';
import { Button, FormField, Sheet } from '../kit/index.js';

const typedFields = schema.omit({ key: true });

/** Adds a department, or renames or removes the one given. */
export default function DepartmentSheet({ department, onClose }) {
  const api = useProductionApi();
  const all = useDepartments();
  // A closed chat room is the one record of what a removed department was last called.
  const removed = useRowsWhere('rooms', 'closed', true).map((room) => ({
    key: room.department,
    name: room.name,
  }));
  const isOffline = useIsOffline();
  const ask = useConfirmedAction();

  async function save(departments) {
    if (department && !findDepartment(all, department.key))
      throw refuseField('name', 'Someone has just removed this department.');
    const { error } = productions.fields.departments.safeParse(departments);
    if (error) throw refuseField('name', error.issues[0].message);
    await api.patch('', { departments });
    onClose();
  }

  const form = useDraftForm({
    name: department ? `department:${department.key}` : 'new-department',
    schema: typedFields,
    defaultValues: { name: department?.name ?? '', prefix: department?.prefix ?? '' },
    onSubmit: (values) =>
      save(
        department
          ? all.map((each) => (each.key === department.key ? { ...each, ...values } : each))
          : [...all, { key: newDepartmentKey(all, values.name, removed), ...values }]
      ),
  });

  const handleRemove = () =>
    ask(
      {
        title: `Remove ${department.name}?`,
        message:
          'Its people stay in the company and its cues stay in the show. Its chat room closes, and calls, notes and marks addressed to it no longer reach them.',
        confirmLabel: 'Remove',
      },
      () => save(all.filter(({ key }) => key !== department.key))
    );

  return (
    <Sheet
      title={department ? 'Edit department' : 'New department'}
      onClose={onClose}
      footer={
        <OnlineButton
          title={department ? 'Save' : 'Add department'}
          isBusy={form.isBusy}
          onPress={form.submit}
        />
      }
    >
      <FormField autoFocus={!department} form={form} name="name" label="Name" placeholder="Flys" />
      <FormField
        form={form}
        name="prefix"
        label="Cue prefix"
        hint="Optional. With FLY, its cues are called FLY 1, FLY 2 and so on."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {department && (
        <Button
          kind="danger"
          icon={Trash}
          title="Remove department"
          disabled={isOffline}
          onPress={handleRemove}
        />
      )}
    </Sheet>
  );
}
