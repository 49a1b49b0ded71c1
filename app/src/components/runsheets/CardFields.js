import { CARD_TYPES } from '@wingcall/rules/runsheets/cardTypes.js';
import { useDepartments } from '../../hooks/useProduction.js';
import { CARD_TYPE_OPTIONS, departmentOptions } from '../../utils/options.js';
import { FormField, Picker, Toggle } from '../kit/index.js';

export const BLANK_CARD = {
  type: 'light',
  cueNumber: '',
  text: '',
  department: 'lighting',
  isFollowOn: false,
};

/**
 * A card's fields, for a form that starts from `BLANK_CARD` or a card. With `offerNumber(card)`, a
 * number that was only offered follows the type and department.
 */
export default function CardFields({ form, offerNumber }) {
  const departments = useDepartments();

  function handleKindChange(kind) {
    const before = form.getValues();
    const wasOffered = offerNumber && ['', offerNumber(before)].includes(before.cueNumber);
    const offer = wasOffered && { cueNumber: offerNumber({ ...before, ...kind }) };
    for (const [name, value] of Object.entries({ ...kind, ...offer })) form.setValue(name, value);
  }

  return (
    <>
      <FormField
        form={form}
        name="type"
        as={Picker}
        label="Type"
        options={CARD_TYPE_OPTIONS}
        onChange={(type) => handleKindChange({ type, department: CARD_TYPES[type].department })}
      />
      <FormField
        form={form}
        name="cueNumber"
        label="Cue number"
        autoCapitalize="characters"
        autoCorrect={false}
        selectTextOnFocus
        enterKeyHint="next"
        onSubmit={() => form.setFocus('text')}
      />
      <FormField
        form={form}
        name="text"
        label="What happens"
        placeholder="Lamp flickers, dies over 3 s"
        multiline
        onSubmit={form.submit}
      />
      <FormField
        form={form}
        name="department"
        as={Picker}
        label="Department"
        options={departmentOptions(departments)}
        onChange={(department) => handleKindChange({ department })}
      />
      <FormField
        form={form}
        name="isFollowOn"
        as={Toggle}
        label="Follow-on"
        hint="Runs by itself: shown, but not called."
      />
    </>
  );
}
