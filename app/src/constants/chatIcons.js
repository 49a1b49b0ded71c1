import Check from 'lucide-react-native/icons/check';
import Drama from 'lucide-react-native/icons/drama';
import Eye from 'lucide-react-native/icons/eye';
import Heart from 'lucide-react-native/icons/heart';
import Laugh from 'lucide-react-native/icons/laugh';
import Music from 'lucide-react-native/icons/music';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Shirt from 'lucide-react-native/icons/shirt';
import Theater from 'lucide-react-native/icons/theater';
import ThumbsUp from 'lucide-react-native/icons/thumbs-up';
import Users from 'lucide-react-native/icons/users';
import { CARD_ICONS } from './cardIcons.js';

export const REACTION_LOOKS = {
  like: { icon: ThumbsUp, tone: 'sound' },
  love: { icon: Heart, tone: 'blocking' },
  laugh: { icon: Laugh, tone: 'light' },
  bravo: { icon: PartyPopper, tone: 'video' },
  done: { icon: Check, tone: 'live' },
  seen: { icon: Eye, tone: 'preset' },
};

/** By the room's department, which for the company's room is null. */
export const ROOM_LOOKS = new Map([
  [null, { icon: Users, tone: 'title' }],
  ['lighting', { icon: CARD_ICONS.light, tone: 'light' }],
  ['sound', { icon: CARD_ICONS.sound, tone: 'sound' }],
  ['video', { icon: CARD_ICONS.video, tone: 'video' }],
  ['stage', { icon: Theater, tone: 'preset' }],
  ['wardrobe', { icon: Shirt, tone: 'video' }],
  ['cast', { icon: Drama, tone: 'blocking' }],
  ['band', { icon: Music, tone: 'live' }],
]);
