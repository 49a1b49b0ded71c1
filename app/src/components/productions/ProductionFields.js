import { GENRE_NAMES } from '@wingcall/rules/productions/resources.js';
import { optionsFrom } from '../../utils/options.js';
import { Abreast, DateField, FormField, Picker } from '../kit/index.js';

/** A production's name, genre and dates. */
export default function ProductionFields({ form }) {
  return (
    <>
      <FormField form={form} name="name" label="Production name" autoCapitalize="words" />
      <FormField
        form={form}
        name="genre"
        as={Picker}
        label="Genre"
        options={optionsFrom(GENRE_NAMES)}
      />
      <Abreast leastWidth={150}>
        <FormField
          form={form}
          name="startDate"
          as={DateField}
          label="Start date"
          hint="First rehearsal"
        />
        <FormField
          form={form}
          name="endDate"
          as={DateField}
          label="End date"
          hint="Closing night"
        />
      </Abreast>
    </>
  );
}
