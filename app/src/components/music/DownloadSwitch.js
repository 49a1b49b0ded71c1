import { formatBytes } from '@wingcall/rules/files/media.js';
import { useDownload } from '../../hooks/music/useDownload.js';
import { useAction } from '../../hooks/useAction.js';
import { useAbilities, useProductionApi } from '../../hooks/useProduction.js';
import { useActions, useIsOffline, useStore } from '../../hooks/useStore.js';
import { Button, Progress, Stack, Text, Toggle } from '../kit/index.js';
import OnlineButton from '../shell/OnlineButton.js';

function stateOf({ isWanted, isUnderWay, heldBytes, wantedBytes, totalBytes }, isOffline) {
  const held = formatBytes(heldBytes);
  if (isUnderWay)
    return `${isOffline ? 'Waiting for a connection' : 'Downloading'} · ${held} of ${formatBytes(wantedBytes)}`;
  if (isWanted) return `Downloaded · ${held} on this device`;
  const total = formatBytes(totalBytes);
  return heldBytes > 0 ? `${held} of ${total} on this device` : `${total}, on each of your devices`;
}

/** "Download for offline" for a number, or without one for all, with this device's progress. */
export default function DownloadSwitch({ numberId = null }) {
  const download = useDownload(numberId);
  const isOffline = useIsOffline();
  const { canWrite } = useAbilities();
  const failure = useStore('copies', (state) => state.failure);
  const { retry } = useActions('copies');
  const api = useProductionApi();
  const [removeAll, isRemoving] = useAction(() => api.delete('/download-choices'));

  return (
    <Stack gap="xs">
      <Toggle
        label={numberId ? 'Download for offline' : 'Download all for offline'}
        hint={
          canWrite || download.wantedBytes > 0
            ? stateOf(download, isOffline)
            : 'Not while the production is archived'
        }
        value={download.isWanted}
        onChange={download.choose}
        disabled={!canWrite}
      />
      {!canWrite && download.wantedBytes > 0 && (
        <OnlineButton
          compact
          kind="secondary"
          title="Remove all downloads"
          isBusy={isRemoving}
          onPress={removeAll}
        />
      )}
      {download.isUnderWay && (
        <Progress label="Downloaded so far" value={download.heldBytes / download.wantedBytes} />
      )}
      {download.isUnderWay && failure && !isOffline && (
        <Stack row>
          <Text role="alert" variant="small" tone="danger" grow>
            {failure.message}
          </Text>
          <Button compact kind="secondary" title="Retry" onPress={retry} />
        </Stack>
      )}
    </Stack>
  );
}
