import { pick } from '@wingcall/rules/collections.js';
import { incidents, startsConfidential } from '@wingcall/rules/reports/resources.js';
import { INCIDENT_TYPE_NAMES } from '@wingcall/rules/reports/templates.js';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useEditor } from '../../hooks/useProduction.js';
import { optionsFrom } from '../../utils/options.js';
import { DateField, FormField, Picker, Sheet, Toggle } from '../kit/index.js';
import SaveOrDelete from './SaveOrDelete.js';

const BLANK = { type: 'technical', time: '', text: '', isConfidential: false };
const TYPES = optionsFrom(INCIDENT_TYPE_NAMES);

/** Edits `incident`, or adds one to the report. */
export default function IncidentSheet({ reportId, incident, onClose }) {
  const editor = useEditor();
  const form = useDraftForm({
    name: `incident:${incident?.id ?? reportId}`,
    schema: incidents.patchSchema,
    row: incident,
    defaultValues: incident ? pick(incident, Object.keys(BLANK)) : BLANK,
    async onSubmit(values, opened) {
      if (opened) await editor.update('incidents', opened, values);
      else await editor.create('incidents', { ...values, reportId });
      onClose();
    },
  });

  const handleDelete = () => editor.remove('incidents', incident).then(onClose);

  function handleType(type) {
    form.setValue('type', type);
    if (startsConfidential(type)) form.setValue('isConfidential', true);
  }

  return (
    <Sheet
      title={incident ? 'Edit incident' : 'New incident'}
      onClose={onClose}
      footer={<SaveOrDelete form={form} noun="incident" onDelete={incident && handleDelete} />}
    >
      <FormField
        form={form}
        name="type"
        label="Kind"
        as={Picker}
        options={TYPES}
        onChange={handleType}
      />
      <FormField form={form} name="text" label="What happened" multiline />
      <FormField
        form={form}
        name="isConfidential"
        as={Toggle}
        label="Confidential"
        hint="Only admins and stage managers see it. It is never emailed."
      />
      <FormField form={form} name="time" label="Time" as={DateField} mode="time" />
    </Sheet>
  );
}
