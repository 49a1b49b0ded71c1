import { callForm, formToCall } from '@wingcall/rules/company/callForm.js';
import { useFormState, useWatch } from 'react-hook-form';
import { useCallForm } from '../../hooks/callTimes/useCallForm.js';
import { useProduction } from '../../hooks/useProduction.js';
import { optionsFrom } from '../../utils/options.js';
import { countOf } from '../../utils/wording.js';
import { Button, DateField, FormField, Picker, Sheet, Text, Toggle } from '../kit/index.js';
import RecipientPicker from '../members/RecipientPicker.js';
import { ROLE_GROUP_NAMES } from './callAudience.js';
import CallTimeFields from './CallTimeFields.js';
import OverlapBanner from './OverlapBanner.js';

/** Edits `call`, copies `original`, or with neither adds a call on `day`. */
export default function CallSheet({ call, original, day, onClose }) {
  const { timeZone } = useProduction();
  const form = useCallForm({ call, original, day, onSaved: onClose });
  const values = useWatch({ control: form.control });
  const { errors } = useFormState({ control: form.control });
  // Overlaps show as soon as there is a time and someone to call, whatever the title.
  const { data: valid } = callForm.safeParse({ ...values, title: 'Call', repeats: false });
  const planned = valid && { id: call?.id, ...formToCall(valid, timeZone) };

  // A text field with an error takes the focus. The others may be scrolled out of sight.
  const problem = ['date', 'time', 'endTime', 'recipients', 'until'].find((name) => errors[name]);
  const footer = (
    <>
      {problem && (
        <Text aria-hidden centred variant="small" tone="danger">
          {errors[problem].message}
        </Text>
      )}
      <Button title={call ? 'Save' : 'Add call'} isBusy={form.isBusy} onPress={form.submit} />
    </>
  );

  return (
    <Sheet
      title={(call && 'Edit call') || (original && 'Copy to another day') || 'New call'}
      onClose={onClose}
      footer={footer}
    >
      <FormField
        autoFocus={Boolean(day)}
        form={form}
        name="title"
        label="Title"
        placeholder="Fight call"
      />
      <CallTimeFields form={form} values={values} />
      <FormField form={form} name="place" label="Place" placeholder="Main stage" />
      <FormField form={form} name="wholeCompany" as={Toggle} label="Call the whole company" />
      {!values.wholeCompany && (
        <>
          <FormField form={form} name="recipients" as={RecipientPicker} label="Departments" />
          <FormField
            multiple
            form={form}
            name="roles"
            as={Picker}
            label="Roles"
            options={optionsFrom(ROLE_GROUP_NAMES)}
          />
        </>
      )}
      <OverlapBanner call={!form.isBusy && planned} />
      <FormField
        multiline
        form={form}
        name="note"
        label="Note"
        placeholder="What to bring or prepare"
      />
      {!call && <FormField form={form} name="repeats" as={Toggle} label="Repeat weekly" />}
      {values.repeats && <FormField form={form} name="until" as={DateField} label="Repeat until" />}
      {form.laterWeeks.length > 0 && (
        <FormField
          form={form}
          name="laterToo"
          as={Toggle}
          label={`Also change ${countOf(form.laterWeeks.length, 'later week')}`}
        />
      )}
    </Sheet>
  );
}
