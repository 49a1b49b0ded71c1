import { BAR_TEXT_SCALE } from '../../constants/tokens.js';
import { useDeskText } from '../../hooks/show/useDeskText.js';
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

/** The large beat, which never scrolls away. */
export default function BeatTitle({ outline, place, label }) {
  const { isSmall, largestScale } = useDeskText();
  const title = titleOf(place);
  return (
    <Stack gap="none">
      <Text variant="label" tone="muted" maxFontSizeMultiplier={BAR_TEXT_SCALE}>
        {dotted(label, place.step && `Beat ${place.step.index + 1} of ${outline.steps.length}`)}
      </Text>
      <Text
        role="heading"
        aria-live="polite"
        variant={variantFor(title, isSmall)}
        numberOfLines={isSmall ? 2 : 3}
        maxFontSizeMultiplier={largestScale / BAR_TEXT_SCALE}
      >
        {title}
      </Text>
    </Stack>
  );
}
