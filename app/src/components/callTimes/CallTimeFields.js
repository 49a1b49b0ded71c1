import { deviceTimeZone, zoneName } from '@wingcall/rules/zones.js';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useProduction } from '../../hooks/useProduction.js';
import { DateField, FormField, IconButton, Stack } from '../kit/index.js';

/** A call's date, start and optional end, by the venue's clocks. */
export default function CallTimeFields({ form, values: { time, endTime } }) {
  const { timeZone } = useProduction();
  return (
    <>
      <FormField form={form} name="date" as={DateField} label="Date" />
      <Stack row style={styles.times}>
        <FormField
          form={form}
          name="time"
          as={DateField}
          mode="time"
          label="Starts"
          hint={timeZone !== deviceTimeZone() && zoneName(timeZone)}
          style={styles.time}
        />
        <FormField
          form={form}
          name="endTime"
          as={DateField}
          mode="time"
          label="Ends"
          hint={endTime ? endTime < time && 'The next day' : 'Optional'}
          style={styles.time}
        />
        {Boolean(endTime) && (
          <IconButton
            bare
            icon={X}
            label="Remove the end time"
            onPress={() => form.setValue('endTime', '', { shouldValidate: true })}
            style={styles.clear}
          />
        )}
      </Stack>
    </>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  time: { flex: 1 },
  clear: { marginTop: 26 },
});
