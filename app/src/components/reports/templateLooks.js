import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Drama from 'lucide-react-native/icons/drama';

export const TEMPLATE_LOOKS = {
  rehearsal: { icon: ClipboardList, tone: 'preset' },
  performance: { icon: Drama, tone: 'title' },
};
