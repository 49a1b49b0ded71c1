import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { Header, IconButton, Screen } from '../../components/kit/index.js';
import BeatDetail from '../../components/runsheets/BeatDetail.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useOutline } from '../../hooks/useOutline.js';
import { useRow } from '../../hooks/useProduction.js';

/** One beat and its cards, with steps to its neighbours. */
export default function BeatScreen({ route, navigation }) {
  const navigator = useNavigator();
  const beat = useRow('beats', route.params.beatId);
  const runsheet = useRow('runsheets', beat?.runsheetId);
  const { steps } = useOutline(beat?.runsheetId);

  if (!beat) return <MissingScreen noun="beat" />;
  const stepTo = (step) => ({
    disabled: !step,
    onPress: () => navigation.setParams({ beatId: step.beat.id }),
  });

  return (
    <Screen>
      <Header
        title={`Beat ${beat.order + 1} of ${steps.length}`}
        subtitle={runsheet.title}
        onBack={navigator.back}
      >
        <IconButton icon={ChevronUp} label="Previous beat" {...stepTo(steps[beat.order - 1])} />
        <IconButton icon={ChevronDown} label="Following beat" {...stepTo(steps[beat.order + 1])} />
      </Header>
      <BeatDetail
        key={beat.id}
        beat={beat}
        onMerged={({ id }) => navigation.setParams({ beatId: id })}
        onDeleted={navigator.back}
      />
    </Screen>
  );
}
