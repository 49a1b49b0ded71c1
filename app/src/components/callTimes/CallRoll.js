import { useRoll } from '../../hooks/callTimes/useRoll.js';
import { memberName } from '../../utils/wording.js';
import { Avatar, Card, FirstFew, SectionLabel, Stack, Text } from '../kit/index.js';

function Group({ title, tone, people }) {
  if (people.length === 0) return null;
  return (
    <Stack role="group" aria-label={title}>
      <SectionLabel title={title} tone={tone} detail={people.length} />
      <Card>
        <Stack>
          <FirstFew items={people}>
            {(member) => (
              <Stack row gap="gap" key={member.userId}>
                <Avatar name={member.displayName} size={32} />
                <Text grow numberOfLines={2}>
                  {memberName(member)}
                  <Text variant="small" tone="muted">{`  ${member.title}`}</Text>
                </Text>
              </Stack>
            )}
          </FirstFew>
        </Stack>
      </Card>
    </Stack>
  );
}

/** For the stage manager: who has not confirmed a call, and who has. */
export default function CallRoll({ call }) {
  const { confirmed, waiting } = useRoll(call);
  return (
    <>
      <Group title="Not confirmed" tone="warning" people={waiting} />
      <Group title="Have confirmed" tone="live" people={confirmed} />
    </>
  );
}
