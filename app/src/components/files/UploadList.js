import { BAR_TEXT_SCALE } from '../../constants/tokens.js';
import { LargestScaleContext } from '../../contexts/LargestScaleContext.js';
import { useActions, useStore } from '../../hooks/useStore.js';
import { Button, Stack, Text } from '../kit/index.js';
import UploadRow from './UploadRow.js';

const MOST_SHOWN = 2;

/** The uploads that belong to one `place`. */
export default function UploadList({ place, style }) {
  const { cancel } = useActions('uploads');
  const uploads = useStore('uploads', (state) => state.uploads).filter(
    (upload) => upload.place === place
  );
  if (uploads.length === 0) return null;
  const failedLast = [...uploads].sort((a, b) => Boolean(a.failure) - Boolean(b.failure));

  return (
    <LargestScaleContext value={BAR_TEXT_SCALE}>
      <Stack style={style}>
        {failedLast.slice(0, MOST_SHOWN).map((upload) => (
          <UploadRow key={upload.id} upload={upload} />
        ))}
        {uploads.length > MOST_SHOWN && (
          <Stack row>
            <Text variant="small" tone="muted" grow>
              {uploads.length - MOST_SHOWN} more to upload
            </Text>
            <Button
              compact
              kind="quiet"
              title="Cancel all"
              onPress={() => uploads.forEach(({ id }) => cancel(id))}
            />
          </Stack>
        )}
      </Stack>
    </LargestScaleContext>
  );
}
