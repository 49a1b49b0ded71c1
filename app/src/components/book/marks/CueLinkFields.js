import { cueLabel } from '@wingcall/rules/runsheets/cardTypes.js';
import Link from 'lucide-react-native/icons/link';
import { CARD_ICONS } from '../../../constants/cardIcons.js';
import { useDepartments, useRow, useRowsWhere } from '../../../hooks/useProduction.js';
import { FormField, Picker, Row } from '../../kit/index.js';

/** The beat that a link points at, and the choice between all of it and one of its cards. */
export default function CueLinkFields({ form, beatId, onChange }) {
  const departments = useDepartments();
  const beat = useRow('beats', beatId);
  const cards = useRowsWhere('cards', 'beatId', beatId).map((card) => ({
    value: card.id,
    label: cueLabel(card, departments),
    icon: CARD_ICONS[card.type],
    tone: card.type,
  }));

  return (
    <>
      <Row
        icon={Link}
        title={beat?.title ?? 'No beat'}
        subtitle="Choose another beat"
        onPress={onChange}
      />
      {beat && (
        <FormField
          form={form}
          name="cardId"
          as={Picker}
          label="Link to"
          options={[{ value: null, label: 'Whole beat' }, ...cards]}
        />
      )}
    </>
  );
}
