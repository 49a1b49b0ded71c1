import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../contexts/PaletteContext.js';
import { useActions, useStore } from '../../hooks/useStore.js';

/** A video with the platform's own controls. It pauses the music, and a performance pauses it. */
export default function VideoPlayer({ address, name, onError }) {
  const styles = useStyles();
  const music = useActions('player');
  const isPerforming = useStore('feedback', (state) => state.isPerforming);
  const player = useVideoPlayer(address);

  useEventListener(player, 'playingChange', ({ isPlaying }) => isPlaying && music.pause());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  useEffect(() => {
    if (isPerforming) player.pause();
  }, [isPerforming, player]);

  return (
    <View role="group" aria-label={name} style={styles.frame}>
      <VideoView
        playsInline
        nativeControls
        fullscreenOptions={{ enable: true }}
        player={player}
        contentFit="contain"
        style={styles.video}
      />
    </View>
  );
}

const useStyles = createStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.black },
  video: { position: 'absolute', width: '100%', height: '100%' },
}));
