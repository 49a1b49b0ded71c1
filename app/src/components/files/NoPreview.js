import { mediaKindOf } from '@wingcall/rules/files/media.js';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Share2 from 'lucide-react-native/icons/share-2';
import { MEDIA_LOOKS } from '../../constants/mediaIcons.js';
import { useIsReachable, useShareFile } from '../../hooks/files/useShareFile.js';
import { NEEDS_CONNECTION } from '../../utils/wording.js';
import { Button, EmptyState } from '../kit/index.js';

/** For a file that cannot be shown here. With `onRetry`, showing it was tried and failed. */
export default function NoPreview({ file, onRetry }) {
  const isReachable = useIsReachable(file);
  const [share, isSharing] = useShareFile(file);
  const retry = onRetry && <Button kind="secondary" title="Retry" onPress={onRetry} />;

  if (!isReachable) {
    return (
      <EmptyState
        icon={CloudOff}
        tone="warning"
        title={NEEDS_CONNECTION}
        message="This file is not kept on this device."
      >
        {retry}
      </EmptyState>
    );
  }
  return (
    <EmptyState
      {...MEDIA_LOOKS[mediaKindOf(file)]}
      title={onRetry ? 'This could not be shown' : 'No preview for this file'}
      message="Open it in another app, or save it to this device."
    >
      <Button icon={Share2} title="Open or save" isBusy={isSharing} onPress={share} />
      {retry}
    </EmptyState>
  );
}
