import { previewOf } from '@wingcall/rules/chat/messages.js';
import Copy from 'lucide-react-native/icons/copy';
import Trash from 'lucide-react-native/icons/trash';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACE } from '../../constants/tokens.js';
import { useStrandedWords } from '../../hooks/chat/useStrandedWords.js';
import { useConfirmedAction } from '../../hooks/useConfirmedAction.js';
import { useCopy } from '../../hooks/useCopy.js';
import { DISCARDING } from '../../utils/chat/chatWording.js';
import { Menu, Row, Text } from '../kit/index.js';

function Stranded({ words }) {
  const ask = useConfirmedAction();
  const copy = useCopy();
  const [isOpen, setIsOpen] = useState(false);
  const { text, isDraft, discard } = words;
  const title = isDraft ? 'Draft not sent' : 'Message not sent';
  const items = [
    Boolean(text) && { label: 'Copy text', icon: Copy, onPress: () => copy(text, 'Message') },
    { label: 'Discard', icon: Trash, isDestructive: true, onPress: () => ask(DISCARDING, discard) },
  ];

  return (
    <>
      <Row
        icon={TriangleAlert}
        tone="warning"
        title={title}
        subtitle="You can no longer write in its room"
        onPress={() => setIsOpen(true)}
        style={styles.row}
      >
        <Text variant="small" numberOfLines={2}>
          {previewOf(words)}
        </Text>
      </Row>
      {isOpen && (
        <Menu
          title={title}
          subtitle={previewOf(words)}
          items={items}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/** Above the rooms: what this person wrote for a room that has since closed to them. */
export default function StrandedWords() {
  return useStrandedWords().map((words) => <Stranded key={words.id} words={words} />);
}

const styles = StyleSheet.create({ row: { marginBottom: SPACE.sm } });
