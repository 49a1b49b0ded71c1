import Download from 'lucide-react-native/icons/download';
import { Button } from '../kit/index.js';
import NoPreview from './NoPreview.js';

const FRAME = { flex: 1, minHeight: 0, border: 0 };

/** A PDF in the browser's own viewer, which browsers on Android lack. */
export default function PdfPages({ file, address }) {
  function handleDownload() {
    Object.assign(document.createElement('a'), { href: address, download: file.name }).click();
  }

  if (navigator.pdfViewerEnabled === false) return <NoPreview file={file} />;
  return (
    <>
      <iframe title={file.name} src={`${address}#view=FitH&navpanes=0`} style={FRAME} />
      <Button compact kind="quiet" icon={Download} title="Download" onPress={handleDownload} />
    </>
  );
}
