import AArrowDown from 'lucide-react-native/icons/a-arrow-down';
import AArrowUp from 'lucide-react-native/icons/a-arrow-up';
import { TEXT_SIZES, useTextSize } from '../../../hooks/book/useBookSettings.js';
import { IconButton, Stack, Text } from '../../kit/index.js';

/** Steps the script's type size, and shows it in its own label. */
export default function TextSizeControl() {
  const [size, setSize] = useTextSize();
  const step = (by) => {
    const next = TEXT_SIZES[TEXT_SIZES.indexOf(size) + by];
    return { disabled: !next, onPress: () => setSize(next) };
  };
  return (
    <Stack row>
      <Text variant="script" grow style={{ fontSize: size, lineHeight: size * 1.4 }}>
        Text size
      </Text>
      <IconButton icon={AArrowDown} label="Smaller text" {...step(-1)} />
      <IconButton icon={AArrowUp} label="Larger text" {...step(1)} />
    </Stack>
  );
}
