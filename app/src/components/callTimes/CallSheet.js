import { callForm, formToCall } from '@wingcall/rules/company/callForm.js';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useCallForm } from '../../hooks/callTimes/useCallForm.js';
import { optionsFrom } from '../../utils/options.js';
import { countOf } from '../../utils/wording.js';
import { Banner, DateField, FormField, Picker, Sheet, Toggle } from '../kit/index.js';
import RecipientPicker from '../members/RecipientPicker.js';
import { ROLE_GROUP_NAMES } from './callAudience.js';
import CallTimeFields from './CallTimeFields.js';
import OverlapBanner from './OverlapBanner.js';
import SaveCallButton from './SaveCallButton.js';

const RESUMED = { tone: 'accent', message: 'This is what you typed earlier and did not save.' };
const OUTDATED = {
  title: 'Changed since you began',
  message: 'This shows the call as it was. Saving sends only your own changes.',
};

function Attempt({ call, original, day, onReplaced, onStartAgain, onClose }) {
  const form = useCallForm({ call, original, day, onSaved: onClose, onReplaced });
  const values = useWatch({ control: form.control });
  // Overlaps show as soon as there is a time and someone to call, whatever the title.
  const { data: valid } = callForm.safeParse({ ...values, title: 'Call', repeats: false });
  const planned = valid && { id: call?.id, ...formToCall(valid, form.zone) };

  function handleStartAgain() {
    form.discard();
    onStartAgain();
  }

  return (
    <Sheet
      title={(call && 'Edit call') || (original && 'Copy to another day') || 'New call'}
      onClose={onClose}
      footer={
        <SaveCallButton form={form} isEdit={Boolean(call)} planned={!values.repeats && planned} />
      }
    >
      {(form.isOutdated || form.isResumed) && !form.isDeleted && (
        <Banner
          {...(form.isOutdated ? OUTDATED : RESUMED)}
          action={{ label: 'Start again', run: handleStartAgain }}
        />
      )}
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

/**
 * Edits `call`, copies `original`, or with neither adds a call on `day`. Render it from the screen,
 * so that it stays open whatever happens to the call.
 */
export default function CallSheet(props) {
  const [attempt, setAttempt] = useState(0);
  return <Attempt key={attempt} {...props} onStartAgain={() => setAttempt(attempt + 1)} />;
}
