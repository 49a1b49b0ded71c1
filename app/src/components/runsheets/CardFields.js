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

/** A card's fields, for a form that starts from `BLANK_CARD` or a card. */
export default function CardFields({ form }) {
  const departments = useDepartments();

  function handleTypeChange(type) {
    form.setValue('type', type);
    form.setValue('department', CARD_TYPES[type].department);
  }

  return (
    <>
      <FormField
        form={form}
        name="type"
        as={Picker}
        label="Type"
        options={CARD_TYPE_OPTIONS}
        onChange={handleTypeChange}
      />
      <FormField
        form={form}
        name="cueNumber"
        label="Cue number"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmit={() => form.setFocus('text')}
      />
      <FormField form={form} name="text" label="What happens" multiline onSubmit={form.submit} />
      <FormField
        form={form}
        name="department"
        as={Picker}
        label="Department"
        options={departmentOptions(departments)}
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
