import { GENRE_NAMES } from '@wingcall/rules/productions/resources.js';
import { dateRange, dotted } from '../../utils/wording.js';
import { HeroCard, Text } from '../kit/index.js';

const LONG_NAME_CHARS = 36;

/** A production's name, genre and dates, under a `label`. */
export default function ProductionCard({ production, label, children }) {
  const { name, genre, startDate, endDate } = production;
  return (
    <HeroCard>
      <Text variant="label" tone="soft">
        {label}
      </Text>
      <Text
        role="heading"
        aria-level={2}
        variant={name.length > LONG_NAME_CHARS ? 'heading' : 'title'}
        maxFontSizeMultiplier={1.5}
      >
        {name}
      </Text>
      <Text tone="soft">{dotted(GENRE_NAMES[genre], dateRange(startDate, endDate))}</Text>
      {children}
    </HeroCard>
  );
}
