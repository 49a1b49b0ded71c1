import { mediaKindOf } from '@wingcall/rules/files/media.js';
import { useState } from 'react';
import AudioPreview from './AudioPreview.js';
import NoPreview from './NoPreview.js';
import PdfPreview from './PdfPreview.js';
import StreamedPreview from './StreamedPreview.js';

const VIEWS = {
  image: StreamedPreview,
  video: StreamedPreview,
  audio: AudioPreview,
  pdf: PdfPreview,
  other: NoPreview,
};

/** A file's content, in the way that suits its kind. */
export default function Preview({ file }) {
  const [hasFailed, setHasFailed] = useState(false);
  const Content = VIEWS[mediaKindOf(file)];
  if (hasFailed) return <NoPreview file={file} onRetry={() => setHasFailed(false)} />;
  return <Content file={file} onError={() => setHasFailed(true)} />;
}
