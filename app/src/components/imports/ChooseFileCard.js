import FileUp from 'lucide-react-native/icons/file-up';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useAction } from '../../hooks/useAction.js';
import { useIsCramped } from '../../hooks/useLayout.js';
import { useIsOffline, useServices } from '../../hooks/useStore.js';
import { Button, HeroCard, IconDisc, Stack, Text } from '../kit/index.js';

/** The start of an import: the `formats` that can be read, the file picker, and what comes after. */
export default function ChooseFileCard({ icon, title, formats, assurance, onPicked }) {
  const { pickers } = useServices();
  const isOffline = useIsOffline();
  const isCramped = useIsCramped();

  // Any file may be picked: phones disagree about a CSV file's type, and Fountain has none.
  const [handleChoose] = useAction(async () => {
    const [picked] = await pickers.documents();
    if (picked) onPicked(picked);
  });

  return (
    <HeroCard style={styles.card}>
      <Stack row gap="gap">
        {!isCramped && <IconDisc icon={icon} size={52} />}
        <Stack grow gap="none">
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          <Text variant="small" tone="soft">
            {formats}
          </Text>
        </Stack>
      </Stack>
      <Button icon={FileUp} title="Choose a file" disabled={isOffline} onPress={handleChoose} />
      <Text variant="small" tone="soft">
        {assurance}
      </Text>
    </HeroCard>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.gap } });
