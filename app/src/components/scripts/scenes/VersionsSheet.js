import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useProductionApi } from '../../../hooks/useProduction.js';
import { useRequest } from '../../../hooks/useRequest.js';
import { countOf } from '../../../utils/wording.js';
import { Chip, EmptyState, List, Loaded, Row, Sheet } from '../../kit/index.js';
import Credit from '../Credit.js';
import VersionText from './VersionText.js';

function changeBetween(earlier, version) {
  if (!earlier) return 'Oldest version';
  const growth = version.length - earlier.length;
  if (growth === 0) return 'Reworded';
  return `${countOf(Math.abs(growth), 'letter')} ${growth > 0 ? 'longer' : 'shorter'}`;
}

/** Every text that a scene has had, newest first, to read and to restore. */
export default function VersionsSheet({ page, onRestore, onClose }) {
  const api = useProductionApi();
  const request = useRequest(() => api.get(`/pages/${page.id}/versions`), page.seq);
  const [chosen, setChosen] = useState(null);

  const renderVersion = ({ item, index }) => (
    <Row
      title={changeBetween(request.data[index + 1], item)}
      trailing={index === 0 && <Chip tone="live" title="Current" />}
      onPress={index === 0 ? undefined : () => setChosen(item)}
    >
      <Credit of={item} />
    </Row>
  );

  const empty = (
    <EmptyState
      icon={RotateCcw}
      title="No earlier versions"
      message="Each edit and each new draft leaves one here."
    />
  );

  return (
    <Sheet tall title="Earlier versions" subtitle={page.scene} onClose={onClose}>
      {chosen ? (
        <VersionText version={chosen} onRestore={onRestore} onBack={() => setChosen(null)} />
      ) : (
        <Loaded request={request}>
          {(versions) => (
            <List
              data={versions.length > 1 ? versions : []}
              renderItem={renderVersion}
              empty={empty}
            />
          )}
        </Loaded>
      )}
    </Sheet>
  );
}
