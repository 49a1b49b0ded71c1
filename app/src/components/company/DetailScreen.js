import { useNavigator } from '../../hooks/useNavigator.js';
import { useRow } from '../../hooks/useProduction.js';
import { useIsOffline } from '../../hooks/useStore.js';
import { capitalised } from '../../utils/wording.js';
import { Screen } from '../kit/index.js';
import MissingScreen from '../shell/MissingScreen.js';
import CompanyHeader from './CompanyHeader.js';

/** One row on a screen of its own, drawn by `children(row, goBack)`. It has no tab bar to say "Offline". */
export default function DetailScreen({ kind, id, noun, children: renderRow }) {
  const navigator = useNavigator();
  const isOffline = useIsOffline();
  const row = useRow(kind, id);

  if (!row) return <MissingScreen noun={noun} />;
  return (
    <Screen key={id}>
      <CompanyHeader
        title={capitalised(noun)}
        detail={isOffline && 'May be out of date while offline'}
      />
      {renderRow(row, navigator.back)}
    </Screen>
  );
}
