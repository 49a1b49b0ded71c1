import { recipientsOf } from '@wingcall/rules/notes/responses.js';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useRows } from '../../hooks/useProduction.js';
import { memberName } from '../../utils/wording.js';
import { FirstFew, Row, SectionLabel, Stack, Text } from '../kit/index.js';
import NoteStatusChip from './NoteStatusChip.js';

/** For a note's author: where each recipient has got to. */
export default function NoteResponses({ note }) {
  const recipients = recipientsOf(note, useRows('members'));
  const times = useDayTimes();

  function describe(response) {
    if (!response) return 'Not read yet';
    return response.status === 'open' ? 'Read' : times.full(response.at);
  }

  return (
    <Stack>
      <SectionLabel title="Who has it" />
      {recipients.length === 0 && (
        <Text tone="muted">
          {note.toDepartments.length > 0
            ? 'Nobody at present. Whoever joins its departments will see it.'
            : 'Nobody. Those it was for have left the production.'}
        </Text>
      )}
      <FirstFew items={recipients}>
        {({ userId, ...member }) => (
          <Row key={userId} avatar={member.displayName} title={memberName(member)}>
            <Stack row wrap style={styles.answer}>
              <NoteStatusChip status={note.responses[userId]?.status ?? 'open'} />
              <Text variant="small" tone="muted">
                {describe(note.responses[userId])}
              </Text>
            </Stack>
          </Row>
        )}
      </FirstFew>
    </Stack>
  );
}

const styles = StyleSheet.create({ answer: { marginTop: SPACE.xs } });
