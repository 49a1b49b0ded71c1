import { useOutline } from '../../hooks/useOutline.js';
import { outlineSummary } from '../../utils/wording.js';
import { HeroCard, Text } from '../kit/index.js';

/** A runsheet's totals. */
export default function StartShowCard({ runsheetId }) {
  return (
    <HeroCard>
      <Text tone="soft">{outlineSummary(useOutline(runsheetId))}</Text>
    </HeroCard>
  );
}
