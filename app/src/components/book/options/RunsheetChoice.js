import { useMarginRunsheet } from '../../../hooks/book/useBookSettings.js';
import { useRows } from '../../../hooks/useProduction.js';
import { Picker } from '../../kit/index.js';

/** Chooses whose cues stand in the margin, where there is more than one runsheet. */
export default function RunsheetChoice({ asFilter }) {
  const [runsheetId, choose] = useMarginRunsheet();
  const options = useRows('runsheets').map(({ id, title }) => ({ value: id, label: title }));
  if (options.length < 2) return null;
  return (
    <Picker
      asFilter={asFilter}
      label="Cues from"
      options={options}
      value={runsheetId}
      onChange={choose}
    />
  );
}
