import { isOver } from '@wingcall/rules/company/calls.js';
import { MINUTE_MS } from '@wingcall/rules/time.js';
import { useFormState } from 'react-hook-form';
import { useNow } from '../../hooks/useNow.js';
import { useAbilities } from '../../hooks/useProduction.js';
import { Button, Text } from '../kit/index.js';

/** The call form's button, under whatever must be known before pressing it. */
export default function SaveCallButton({ form, isEdit, planned }) {
  const { errors } = useFormState({ control: form.control });
  const { canEdit } = useAbilities();
  const now = useNow(MINUTE_MS);

  // A text field with an error takes the focus. The others may be scrolled out of sight.
  const problem = ['date', 'time', 'endTime', 'recipients', 'until'].find((name) => errors[name]);
  const warning =
    (!canEdit && 'You cannot change calls now. What you typed stays on this device.') ||
    (form.isDeleted && 'Someone has just deleted this call.') ||
    (!isEdit && planned && isOver(planned, now) && 'That time has passed, so nobody is told.');

  return (
    <>
      {problem && (
        <Text aria-hidden centred variant="small" tone="danger">
          {errors[problem].message}
        </Text>
      )}
      {!problem && warning && (
        <Text role="alert" centred variant="small" tone="warning">
          {warning}
        </Text>
      )}
      <Button
        title={(form.isDeleted && 'Add as a new call') || (isEdit ? 'Save' : 'Add call')}
        disabled={!canEdit}
        isBusy={form.isBusy}
        onPress={form.submit}
      />
    </>
  );
}
