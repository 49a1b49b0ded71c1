/** A frame from near the start of a video, as an image source. */
export async function takeStill(address, { atSec, widthPx, signal }) {
  const video = document.createElement('video');
  try {
    await new Promise((resolve, reject) => {
      signal.addEventListener('abort', reject);
      const settings = { crossOrigin: 'anonymous', preload: 'metadata', muted: true };
      Object.assign(video, settings, {
        onseeked: resolve,
        onerror: reject,
        src: address,
        currentTime: atSec,
      });
    });
    const height = (widthPx * video.videoHeight) / video.videoWidth;
    const canvas = Object.assign(document.createElement('canvas'), { width: widthPx, height });
    canvas.getContext('2d').drawImage(video, 0, 0, widthPx, height);
    return { uri: canvas.toDataURL('image/jpeg', 0.7) };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
