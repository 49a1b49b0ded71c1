import { createVideoPlayer } from 'expo-video';

/** A frame from near the start of a video, as an image source. */
export async function takeStill(address, { atSec, widthPx, signal }) {
  const player = createVideoPlayer(address);
  try {
    await new Promise((resolve, reject) => {
      signal.addEventListener('abort', reject);
      player.addListener('statusChange', ({ status, error }) => {
        if (status === 'readyToPlay') resolve();
        else if (status === 'error') reject(error);
      });
    });
    const [still] = await player.generateThumbnailsAsync([atSec], { maxWidth: widthPx });
    return still;
  } finally {
    player.release();
  }
}
