import { formatBytes } from '@wingcall/rules/files/media.js';
import { dateInZone } from '@wingcall/rules/zones.js';
import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import FileActions from '../../components/files/FileActions.js';
import Preview from '../../components/files/Preview.js';
import RestrictionChip from '../../components/files/RestrictionChip.js';
import { Header, IconButton, Screen, Stack, Text } from '../../components/kit/index.js';
import MissingScreen from '../../components/shell/MissingScreen.js';
import { SPACE } from '../../constants/tokens.js';
import { useFileOrder } from '../../hooks/files/useLibrary.js';
import { useNavigator } from '../../hooks/useNavigator.js';
import { useProduction, useRow, useRowsWhere } from '../../hooks/useProduction.js';
import { dotted, memberName } from '../../utils/wording.js';

/** One file, with steps to its neighbours in the folder, or among the Book's PDFs. */
export default function FilePreviewScreen({ route, navigation }) {
  const navigator = useNavigator();
  const { timeZone } = useProduction();
  const file = useRow('files', route.params.fileId);
  const uploader = useRow('members', file?.uploadedBy);
  const { files } = useFileOrder();
  const scripts = useRowsWhere('files', 'purpose', 'script');
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  if (!file) return <MissingScreen noun="file" />;
  const siblings =
    file.purpose === 'script' ? scripts : files.filter(({ folder }) => folder === file.folder);
  const index = siblings.indexOf(file);
  const day = dayjs(dateInZone(file.createdAt, timeZone)).format('D MMM');

  const stepTo = (neighbour) => ({
    disabled: !neighbour,
    onPress: () => navigation.setParams({ fileId: neighbour.id }),
  });

  return (
    <Screen fullWidth={!file.durationSec}>
      <Header
        title={file.name}
        subtitle={dotted(formatBytes(file.sizeBytes), memberName(uploader), day)}
        onBack={navigator.back}
      >
        <IconButton icon={Ellipsis} label="File options" onPress={() => setIsMenuOpen(true)} />
      </Header>
      <RestrictionChip file={file} style={styles.restriction} />
      <Stack grow gap="none">
        <Preview key={file.id} file={file} />
      </Stack>
      {index >= 0 && siblings.length > 1 && (
        <Stack row gap="lg" style={styles.steps}>
          <IconButton icon={ChevronLeft} label="Previous file" {...stepTo(siblings[index - 1])} />
          <Text variant="small" tone="muted">
            {index + 1} of {siblings.length}
          </Text>
          <IconButton icon={ChevronRight} label="Next file" {...stepTo(siblings[index + 1])} />
        </Stack>
      )}
      {isMenuOpen && (
        <FileActions file={file} onDeleted={navigator.back} onClose={() => setIsMenuOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  restriction: { marginHorizontal: SPACE.md, marginTop: SPACE.sm, marginBottom: SPACE.sm },
  steps: { justifyContent: 'center', padding: SPACE.sm },
});
