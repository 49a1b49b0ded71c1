import { GENRE_NAMES } from '@wingcall/rules/productions/resources.js';
import { StyleSheet } from 'react-native';
import { optionsFrom } from '../../utils/options.js';
import { DateField, FormField, Picker, Stack } from '../kit/index.js';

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
      <Stack row wrap gap="gap" style={styles.dates}>
        <FormField
          form={form}
          name="startDate"
          as={DateField}
          label="Start date"
          hint="First rehearsal"
          style={styles.date}
        />
        <FormField
          form={form}
          name="endDate"
          as={DateField}
          label="End date"
          hint="Closing night"
          style={styles.date}
        />
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  dates: { alignItems: 'flex-start' },
  date: { flexGrow: 1, flexBasis: 150 },
});
