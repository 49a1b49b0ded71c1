import { USUAL_COMPANY_CALLS } from '@wingcall/rules/show/resources.js';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useAction } from '../../hooks/useAction.js';
import { useProductionApi } from '../../hooks/useProduction.js';
import { useFeedback, useIsOffline } from '../../hooks/useStore.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Button, Labelled, Stack } from '../kit/index.js';

/** Never queued: a half-hour call that arrives late is worse than none. */
export function useGiveCompanyCall(onGiven) {
  const api = useProductionApi();
  const { say } = useFeedback();
  return async ({ text }) => {
    await api.post('/company-calls', { text });
    say(`Called “${text}” to the company`);
    onGiven?.();
  };
}

/** The usual calls, one tap each. */
export default function CompanyCallButtons({ label, onGiven }) {
  const isOffline = useIsOffline();
  const [give] = useAction(useGiveCompanyCall(onGiven));
  return (
    <Labelled label={label} hint={isOffline && NEEDS_CONNECTION}>
      <Stack row wrap>
        {USUAL_COMPANY_CALLS.map((text) => (
          <Button
            key={text}
            grow
            compact
            kind="secondary"
            title={text}
            disabled={isOffline}
            onPress={() => give({ text })}
            style={styles.call}
          />
        ))}
      </Stack>
    </Labelled>
  );
}

const styles = StyleSheet.create({ call: { flexBasis: '40%', paddingHorizontal: SPACE.sm } });
