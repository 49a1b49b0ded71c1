import { companyCalls } from '@wingcall/rules/show/resources.js';
import CompanyCallButtons, { useGiveCompanyCall } from './CompanyCallButtons.js';
import WordsSheet from './WordsSheet.js';

/** Gives the whole company a usual call, or one in the stage manager's own words. */
export default function CompanyCallSheet({ onClose }) {
  const give = useGiveCompanyCall();
  return (
    <WordsSheet
      title="Call the company"
      label="Or in your own words"
      submitTitle="Give the call"
      schema={companyCalls.fields.text}
      onSubmit={(text) => give({ text })}
      onClose={onClose}
    >
      <CompanyCallButtons onGiven={onClose} />
    </WordsSheet>
  );
}
