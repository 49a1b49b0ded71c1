import User from 'lucide-react-native/icons/user';
import { SIZE } from '../../constants/tokens.js';
import { initials, toneOfName } from '../../utils/wording.js';
import IconDisc from './IconDisc.js';
import Text from './Text.js';

/** A person's initials, in a colour that stays with their name. */
export default function Avatar({ name, size = SIZE.target, tone = toneOfName(name) }) {
  if (!name) return <IconDisc icon={User} tone={tone} size={size} />;
  return (
    <IconDisc tone={tone} size={size}>
      <Text
        bold
        tone={tone}
        maxFontSizeMultiplier={1}
        style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
      >
        {initials(name)}
      </Text>
    </IconDisc>
  );
}
