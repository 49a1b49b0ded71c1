import {
  addressedMembers,
  lastRecipients,
  reportTitle,
  stillPresent,
} from '@wingcall/rules/reports/templates.js';
import Lock from 'lucide-react-native/icons/lock';
import Send from 'lucide-react-native/icons/send';
import { useMembers } from '../../hooks/members/useMembers.js';
import { usePublish } from '../../hooks/reports/usePublish.js';
import { useAction } from '../../hooks/useAction.js';
import { useDraft } from '../../hooks/useKept.js';
import { useDepartments, useRows, useRowsWhere } from '../../hooks/useProduction.js';
import { useFeedback } from '../../hooks/useStore.js';
import { countOf, memberName } from '../../utils/wording.js';
import { Banner, HeroCard, Labelled, Sheet, Text } from '../kit/index.js';
import RecipientPicker from '../members/RecipientPicker.js';
import OnlineButton from '../shell/OnlineButton.js';
import MarkChoices from './MarkChoices.js';

/** Shows exactly who will get a report, starting from last time's choice, then sends it. */
export default function PublishSheet({ report, onPublished, onClose }) {
  const members = useMembers();
  const departments = useDepartments();
  const reports = useRows('reports');
  const incidents = useRowsWhere('incidents', 'reportId', report.id);
  const sections = useRowsWhere('report-sections', 'reportId', report.id);
  const publish = usePublish();
  const { say } = useFeedback();
  const [chosen, setChosen] = useDraft(`report-recipients:${report.id}`);

  const isAddressed = report.recipientIds.length + report.toDepartments.length > 0;
  const { recipientIds, toDepartments } = stillPresent(
    chosen ?? (isAddressed ? report : lastRecipients(report.template, reports, sections)),
    { members, departments }
  );
  const readers = addressedMembers({ recipientIds, toDepartments }, members);
  const people = countOf(readers.length, 'person', 'people');
  const marks = incidents.filter(({ type }) => type === 'mark');
  const included = marks.filter(({ isConfidential }) => !isConfidential);
  const withheld = incidents.filter(({ isConfidential }) => isConfidential).length;

  const [handlePublish, isBusy] = useAction(async () => {
    const { readerIds } = await publish(report, { recipientIds, toDepartments });
    const missed = readers.filter(({ userId }) => !readerIds.includes(userId));
    setChosen(undefined);
    onClose();
    onPublished?.();
    const news = `Published to ${countOf(readerIds.length, 'person', 'people')}`;
    // If someone else published it first, their choice of readers stands.
    if (missed.length > 0)
      say(
        `${news}, but not to ${missed.map(memberName).join(', ')}. Its readers were already fixed.`,
        { tone: 'warning' }
      );
    else say(news);
  });

  return (
    <Sheet
      title="Publish report"
      subtitle={reportTitle(report)}
      onClose={onClose}
      footer={
        <Labelled
          hint={
            marks.length > 0 &&
            `With ${included.length} of ${countOf(marks.length, 'caller’s mark')}. Choose above.`
          }
        >
          <OnlineButton
            icon={Send}
            title={readers.length > 0 ? `Publish to ${people}` : 'Choose who gets it'}
            disabled={readers.length === 0}
            isBusy={isBusy}
            onPress={handlePublish}
          />
        </Labelled>
      }
    >
      <RecipientPicker
        label="Departments"
        value={{ userIds: recipientIds, departments: toDepartments }}
        onChange={(to) => setChosen({ recipientIds: to.userIds, toDepartments: to.departments })}
      />
      {readers.length > 0 && (
        <HeroCard>
          <Text variant="label" tone="soft">
            Goes to {people}
          </Text>
          <Text bold>{readers.map(memberName).join(', ')}</Text>
          <Text variant="small" tone="soft">
            Each gets their own email and a notification, once.
          </Text>
        </HeroCard>
      )}
      {marks.length > 0 && <MarkChoices marks={marks} />}
      {withheld > 0 && (
        <Banner
          icon={Lock}
          tone="soft"
          message={`${countOf(withheld, 'confidential incident stays', 'confidential incidents stay')} with admins and stage managers.`}
        />
      )}
    </Sheet>
  );
}
