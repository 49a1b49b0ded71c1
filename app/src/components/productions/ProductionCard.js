import { GENRE_NAMES } from '@wingcall/rules/productions/resources.js';
import { dateRange, dotted } from '../../utils/wording.js';
import { HeroCard, Text } from '../kit/index.js';

/** A production's name, genre and dates, under a `label`. */
export default function ProductionCard({ production, label, children }) {
  const { name, genre, startDate, endDate } = production;
  return (
    <HeroCard>
      <Text variant="label" tone="soft">
        {label}
      </Text>
      <Text role="heading" aria-level={2} variant="title">
        {name}
      </Text>
      <Text tone="soft">{dotted(GENRE_NAMES[genre], dateRange(startDate, endDate))}</Text>
      {children}
    </HeroCard>
  );
}
