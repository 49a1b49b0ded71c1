import { inTimeOrder } from '@wingcall/rules/reports/layout.js';
import { useEditor } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { dotted } from '../../utils/wording.js';
import { SectionLabel, Stack, Toggle } from '../kit/index.js';

/** The caller's marks in full, each with a switch that lets the report's readers see it. */
export default function MarkChoices({ marks }) {
  const editor = useEditor();
  const { fail } = useFeedback();

  const handleChange = (mark, isIncluded) =>
    editor.update('incidents', mark, { isConfidential: !isIncluded }).catch(fail);

  return (
    <Stack>
      <SectionLabel title="Include the caller’s marks?" />
      {inTimeOrder(marks).map((mark) => (
        <Toggle
          key={mark.id}
          label={mark.text}
          hint={dotted(
            mark.time,
            mark.isConfidential ? 'Confidential' : 'Everyone who gets the report reads this'
          )}
          value={!mark.isConfidential}
          onChange={(isIncluded) => handleChange(mark, isIncluded)}
        />
      ))}
    </Stack>
  );
}
