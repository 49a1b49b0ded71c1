import { WHAT_GOES, WHAT_STAYS } from '@wingcall/rules/account/deletion.js';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { Card, Icon, SectionLabel, Stack, Text } from '../kit/index.js';

function Points({ title, points, icon, tone }) {
  return (
    <>
      <SectionLabel title={title} />
      <Card edge={tone}>
        <Stack role="list">
          {points.map((point) => (
            <Stack key={point} row gap="gap" role="listitem">
              <Icon icon={icon} tone={tone} size={16} />
              <Text grow variant="small" tone="soft">
                {point}
              </Text>
            </Stack>
          ))}
        </Stack>
      </Card>
    </>
  );
}

/** What a deletion removes, and what it leaves with the company. */
export default function DeletionTerms() {
  return (
    <>
      <Points title="What goes" points={WHAT_GOES} icon={X} tone="danger" />
      <Points
        title="What stays, under “Former member”"
        points={WHAT_STAYS}
        icon={Check}
        tone="live"
      />
    </>
  );
}
