import { departmentName } from '@wingcall/rules/departments.js';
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

export const VISIBILITY_LOOKS = {
  private: { icon: Lock, label: 'Only me' },
  department: { icon: Users, label: 'Department' },
  company: { icon: Theater, label: 'Company' },
};

export const visibilityOptions = (values) =>
  values.map((value) => ({ value, ...VISIBILITY_LOOKS[value] }));

export const markTone = (mark) =>
  mark.isDeleted ? 'soft' : (mark.cards[0]?.type ?? KIND_LOOKS[mark.kind].tone);

export const audienceOf = ({ visibility, department }, departments) =>
  department ? departmentName(departments, department) : VISIBILITY_LOOKS[visibility].label;
