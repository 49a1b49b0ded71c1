import { deviceTimeZone, zoneName } from '@wingcall/rules/zones.js';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { useIsCramped } from '../../hooks/useLayout.js';
import { useProduction } from '../../hooks/useProduction.js';
import { Abreast, Button, DateField, FormField, IconButton, Stack } from '../kit/index.js';

const CLEAR = 'Remove the end time';

/** A call's date, start and optional end, by the venue's clocks. */
export default function CallTimeFields({ form, values: { time, endTime } }) {
  const { timeZone } = useProduction();
  const isCramped = useIsCramped();
  const handleClear = () => form.setValue('endTime', '', { shouldValidate: true });
  return (
    <>
      <FormField form={form} name="date" as={DateField} label="Date" />
      <Stack row gap="xs" style={styles.times}>
        <Abreast style={styles.fields}>
          <FormField
            form={form}
            name="time"
            as={DateField}
            mode="time"
            label="Starts"
            hint={(form.zone !== timeZone || form.zone !== deviceTimeZone()) && zoneName(form.zone)}
          />
          <FormField
            form={form}
            name="endTime"
            as={DateField}
            mode="time"
            label="Ends"
            hint={endTime ? endTime < time && 'The next day' : 'Optional'}
          />
        </Abreast>
        {Boolean(endTime) && !isCramped && (
          <IconButton bare icon={X} label={CLEAR} onPress={handleClear} style={styles.clear} />
        )}
      </Stack>
      {Boolean(endTime) && isCramped && (
        <Button compact kind="quiet" title={CLEAR} onPress={handleClear} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  times: { alignItems: 'flex-start' },
  fields: { flex: 1 },
  clear: { marginTop: 26 },
});
