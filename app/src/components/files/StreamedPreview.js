import { mediaKindOf } from '@wingcall/rules/files/media.js';
import { useRef } from 'react';
import { useRequest } from '../../hooks/useRequest.js';
import { useActions } from '../../hooks/useStore.js';
import { Loaded } from '../kit/index.js';
import PictureView from './PictureView.js';
import VideoPlayer from './VideoPlayer.js';

/** A picture or a video, read straight from its address. */
export default function StreamedPreview({ file, onError }) {
  const { addressOf } = useActions('addresses');
  // A renewed address would send a video back to its start.
  const first = useRef(null);
  const request = useRequest(async () => (first.current ??= await addressOf(file.id)), file.id);
  const Content = mediaKindOf(file) === 'image' ? PictureView : VideoPlayer;
  return (
    <Loaded request={request}>
      {(address) => <Content address={address} name={file.name} onError={onError} />}
    </Loaded>
  );
}
