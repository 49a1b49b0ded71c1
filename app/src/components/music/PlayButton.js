import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { ActivityIndicator } from 'react-native';
import { SIZE } from '../../constants/tokens.js';
import { usePalette } from '../../contexts/PaletteContext.js';
import { Icon, IconButton } from '../kit/index.js';

/** Play or Pause, with a spinner while the sound is on its way. `of` names what it plays. */
export default function PlayButton({ of, isPlaying, isLoading, size = SIZE.target, ...props }) {
  const { text } = usePalette();
  const label = [isPlaying ? 'Pause' : 'Play', of].filter(Boolean).join(' ');
  return (
    <IconButton label={label} style={{ width: size, height: size }} {...props}>
      {isPlaying && isLoading ? (
        <ActivityIndicator aria-hidden color={text} />
      ) : (
        <Icon icon={isPlaying ? Pause : Play} fill={text} size={Math.round(size * 0.4)} />
      )}
    </IconButton>
  );
}
