import { VISIBILITY_NAMES } from '@wingcall/rules/book/marks.js';
import Highlighter from 'lucide-react-native/icons/highlighter';
import Link from 'lucide-react-native/icons/link';
import Lock from 'lucide-react-native/icons/lock';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Theater from 'lucide-react-native/icons/theater';
import Users from 'lucide-react-native/icons/users';

export const KIND_LOOKS = {
  cue: { icon: Link, tone: 'title' },
  note: { icon: StickyNote, tone: 'preset' },
  annotation: { icon: Highlighter, tone: 'soft' },
};

export const VISIBILITY_ICONS = { private: Lock, department: Users, company: Theater };

export const visibilityOptions = (values) =>
  values.map((value) => ({ value, label: VISIBILITY_NAMES[value], icon: VISIBILITY_ICONS[value] }));

export const markTone = (mark) =>
  mark.isDeleted ? 'soft' : (mark.cards[0]?.type ?? KIND_LOOKS[mark.kind].tone);
