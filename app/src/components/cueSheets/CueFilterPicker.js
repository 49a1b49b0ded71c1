import { ALL } from '../../hooks/cueSheets/useCueFilter.js';
import { Picker } from '../kit/index.js';

const FIELDS = {
  department: { label: 'Department', all: 'All' },
  type: { label: 'Type', all: 'All types' },
};

/** Chooses one `field` of a cue sheet's filter, or all. */
export default function CueFilterPicker({ field, filter, options, onAsk, asFilter }) {
  const { label, all } = FIELDS[field];
  return (
    <Picker
      asFilter={asFilter}
      label={label}
      options={[{ value: ALL, label: all }, ...options]}
      value={filter[field] ?? ALL}
      onChange={(value) =>
        onAsk({ department: filter.department ?? ALL, type: undefined, [field]: value })
      }
    />
  );
}
