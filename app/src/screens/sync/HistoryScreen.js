import Drama from 'lucide-react-native/icons/drama';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import {
  EmptyState,
  Header,
  HeaderButton,
  List,
  Loaded,
  Screen,
} from '../../components/kit/index.js';
import HistoryCard from '../../components/sync/HistoryCard.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useProductionApi, useProductionId } from '../../hooks/useProduction.js';
import { useRequest } from '../../hooks/useRequest.js';

/** What was deleted from an item or replaced in it. A production's own id shows what it has lost. */
export default function HistoryScreen({ route, navigation }) {
  const { rowId } = route.params;
  const navigator = useNavigator();
  const productionId = useProductionId();
  const api = useProductionApi();
  const request = useRequest(() => api.get(`/history?rowId=${rowId}&parentId=${rowId}`), rowId);
  const isWhole = rowId === productionId;

  return (
    <Screen>
      <Header
        title="History"
        subtitle={isWhole ? 'Runsheets, scenes, calls and more' : 'Deleted or replaced here'}
        onBack={navigator.back}
      >
        {!isWhole && (
          <HeaderButton
            icon={Drama}
            kind="secondary"
            title="All"
            label="All of the production’s history"
            onPress={() => navigation.setParams({ rowId: productionId })}
          />
        )}
      </Header>
      <Loaded request={request}>
        {(entries) => (
          <List
            data={entries}
            renderItem={({ item }) => (
              <HistoryCard key={item.id} entry={item} onRestored={request.reload} />
            )}
            empty={
              <EmptyState
                icon={RotateCcw}
                title="Nothing to restore here"
                message="What is deleted, or replaced by an import or a clashing edit, is kept. Look for a beat in its runsheet’s history, and a cue in its beat’s."
              />
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
