import { useState } from 'react';
import { TurboModuleRegistry, View } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useDraft } from '../../hooks/useKept.js';
import { Chip } from '../kit/index.js';
import NoPreview from './NoPreview.js';

// Expo Go lacks the native half of the viewer, and importing it there would stop the app.
const loadViewer = () =>
  TurboModuleRegistry.get('ReactNativeBlobUtil') ? require('react-native-pdf').default : null;

/** A PDF on a phone, open at the page where it was left. */
export default function PdfPages({ file, address, onError }) {
  const styles = useStyles();
  const [Pdf] = useState(loadViewer);
  const [page, setPage] = useDraft(`pdf-page:${file.id}`, 1);
  const [firstPage] = useState(page);
  const [pageCount, setPageCount] = useState(0);

  if (!Pdf) return <NoPreview file={file} />;
  return (
    <View style={styles.pages}>
      <Pdf
        source={{ uri: address }}
        trustAllCerts={false}
        page={firstPage}
        fitPolicy={0}
        maxScale={6}
        onLoadComplete={(count) => setPageCount(count)}
        onPageChanged={(number) => setPage(number)}
        onError={onError}
        style={styles.pages}
      />
      {pageCount > 0 && <Chip title={`Page ${page} of ${pageCount}`} style={styles.place} />}
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  pages: { flex: 1, backgroundColor: palette.ground },
  place: {
    position: 'absolute',
    bottom: SPACE.gap,
    alignSelf: 'center',
    backgroundColor: palette.sheet,
  },
}));
