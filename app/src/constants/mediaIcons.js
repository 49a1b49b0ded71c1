import FileIcon from 'lucide-react-native/icons/file';
import FileText from 'lucide-react-native/icons/file-text';
import Film from 'lucide-react-native/icons/film';
import ImageIcon from 'lucide-react-native/icons/image';
import Metronome from 'lucide-react-native/icons/metronome';
import MicVocal from 'lucide-react-native/icons/mic-vocal';
import Music from 'lucide-react-native/icons/music';
import Piano from 'lucide-react-native/icons/piano';

export const MEDIA_LOOKS = {
  image: { icon: ImageIcon, tone: 'preset' },
  video: { icon: Film, tone: 'video' },
  audio: { icon: Music, tone: 'light' },
  pdf: { icon: FileText, tone: 'blocking' },
  other: { icon: FileIcon, tone: 'soft' },
};

export const TRACK_LOOKS = {
  full: { icon: Music, tone: 'light' },
  vocal: { icon: MicVocal, tone: 'blocking' },
  backing: { icon: Piano, tone: 'sound' },
  click: { icon: Metronome, tone: 'preset' },
};
