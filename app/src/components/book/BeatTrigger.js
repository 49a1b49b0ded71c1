import { Text } from '../kit/index.js';

/** What a beat is called on. */
export default function BeatTrigger({ beat }) {
  return beat.trigger ? <Text variant="script">{beat.trigger}</Text> : null;
}
