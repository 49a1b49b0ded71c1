import { BAR_TEXT_SCALE } from '../../constants/tokens.js';
import { DESK_TRIM_SCALE, useDeskText } from '../../hooks/show/useDeskText.js';
import { dotted } from '../../utils/wording.js';
import { Stack, Text } from '../kit/index.js';

function titleOf({ step, isDeleted, isUnknown }) {
  if (step) return step.beat.title;
  if (isDeleted) return 'This beat was deleted';
  return isUnknown ? 'Waiting for this beat' : 'Top of the show';
}

function variantFor({ length }, isSmall) {
  if (length <= (isSmall ? 16 : 24)) return 'display';
  return length <= (isSmall ? 23 : 44) ? 'title' : 'heading';
}

/** The large beat, which never scrolls away. On a desk that `isCrowded` it keeps to one line. */
export default function BeatTitle({ outline, place, label, isCrowded }) {
  const { isSmall, largestScale } = useDeskText();
  const title = titleOf(place);
  const mostLines = isSmall ? 2 : 3;
  return (
    <Stack gap="none">
      <Text
        variant="label"
        tone="muted"
        maxFontSizeMultiplier={isCrowded ? DESK_TRIM_SCALE : BAR_TEXT_SCALE}
      >
        {dotted(label, place.step && `Beat ${place.step.index + 1} of ${outline.steps.length}`)}
      </Text>
      <Text
        role="heading"
        aria-live="polite"
        variant={isCrowded ? 'heading' : variantFor(title, isSmall)}
        numberOfLines={isCrowded ? 1 : mostLines}
        maxFontSizeMultiplier={largestScale / BAR_TEXT_SCALE}
      >
        {title}
      </Text>
    </Stack>
  );
}
