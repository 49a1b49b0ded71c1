import Mail from 'lucide-react-native/icons/mail';
import MailCheck from 'lucide-react-native/icons/mail-check';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import { useNamesOf } from '../../hooks/members/useNames.js';
import { useAction } from '../../hooks/useAction.js';
import { useAbilities, useProductionApi } from '../../hooks/useProduction.js';
import { countOf } from '../../utils/wording.js';
import { Banner } from '../kit/index.js';

const people = (count) => countOf(count, 'person', 'people');

/** For admins and stage managers: how a published report's mail is getting on. */
export default function DeliveryBanner({ report }) {
  const { sent, waiting, isRetrying, declinedIds, failedIds } = report.delivery;
  const api = useProductionApi();
  const { canEdit } = useAbilities();
  const namesOf = useNamesOf();
  const [retry, isAsking] = useAction(() => api.post(`/reports/${report.id}/retry-mail`));

  if (isRetrying) {
    const message = `${countOf(waiting, 'email has', 'emails have')} not gone yet. Wingcall keeps trying, and the report can already be read in the app.`;
    return <Banner icon={MailWarning} title="Mail is delayed" message={message} />;
  }
  if (waiting > 0)
    return <Banner icon={Mail} tone="accent" title={`Emailing ${people(waiting)}…`} />;
  if (failedIds.length > 0) {
    return (
      <Banner
        icon={MailWarning}
        tone="danger"
        title={`Emailed to ${sent} of ${people(sent + failedIds.length)}`}
        message={`The mail server did not take it for ${namesOf(failedIds)}.`}
        action={canEdit && { label: isAsking ? 'Trying…' : 'Try again', run: retry }}
      />
    );
  }
  return (
    <Banner
      icon={MailCheck}
      tone="live"
      title={`Emailed to ${people(sent)}`}
      message={declinedIds.length > 0 && `Not taking reports by email: ${namesOf(declinedIds)}.`}
    />
  );
}
