import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button, Card, Icon, Sheet, Stack, Text } from '../kit/index.js';
import RichText from './RichText.js';
import RichTextField from './RichTextField.js';

/** A section as it will be read. Pressing it opens it for writing. */
export default function SectionEditor({ name, value, error, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const hasWords = value.trim() !== '';
  const handleClose = () => setIsOpen(false);

  return (
    <>
      <Card tint={error && 'danger'} onPress={() => setIsOpen(true)}>
        <Stack row>
          <Text bold grow tone={hasWords ? 'accent' : 'soft'}>
            {name}
          </Text>
          <Icon icon={hasWords ? Pencil : Plus} tone="muted" size={18} />
        </Stack>
        {error && <Text tone="danger">{error}</Text>}
        {hasWords && <RichText text={value} />}
      </Card>
      {isOpen && (
        <Sheet
          title={name}
          onClose={handleClose}
          footer={<Button title="Done" onPress={handleClose} />}
        >
          <RichTextField
            autoFocus
            hideLabel
            label={name}
            placeholder="One point to a paragraph or list item"
            value={value}
            error={error}
            onChange={onChange}
          />
        </Sheet>
      )}
    </>
  );
}
