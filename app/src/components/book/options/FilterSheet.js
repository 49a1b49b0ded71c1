import { useMarkFilter } from '../../../hooks/book/useBookSettings.js';
import { Button, Sheet } from '../../kit/index.js';
import FilterFields from './FilterFields.js';

/** Narrows the marks that the Book shows to this person. */
export default function FilterSheet({ onClose }) {
  const [filter, setFilter] = useMarkFilter();
  return (
    <Sheet
      title="Filter marks"
      subtitle="Where nothing is chosen, all are shown."
      onClose={onClose}
      footer={<Button title="Done" onPress={onClose} />}
    >
      <FilterFields filter={filter} onChange={setFilter} />
    </Sheet>
  );
}
