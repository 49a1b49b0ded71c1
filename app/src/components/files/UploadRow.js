import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useActions } from '../../hooks/useStore.js';
import { IconButton, Progress, Row } from '../kit/index.js';

function stageOf(progress) {
  if (progress === 0) return 'Waiting';
  return progress < 1 ? `Uploading, ${Math.floor(progress * 100)}%` : 'Finishing';
}

/** One upload, under way or failed. */
export default function UploadRow({ upload: { id, picked, progress, failure } }) {
  const { retry, cancel } = useActions('uploads');
  return (
    <Row
      icon={failure ? TriangleAlert : Upload}
      tone={failure ? 'danger' : 'accent'}
      title={picked.name}
      subtitle={failure?.message ?? stageOf(progress)}
      actions={
        <>
          {(failure?.isTemporary || failure?.code === 'upload_broken') && (
            <IconButton icon={RotateCcw} label={`Retry ${picked.name}`} onPress={() => retry(id)} />
          )}
          <IconButton bare icon={X} label={`Cancel ${picked.name}`} onPress={() => cancel(id)} />
        </>
      }
    >
      {!failure && (
        <Progress value={progress} label={`Uploading ${picked.name}`} style={styles.bar} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { marginTop: SPACE.xs } });
