import { layOutReport } from '@wingcall/rules/reports/layout.js';
import { useMemo } from 'react';
import { useDayTimes } from '../../hooks/company/useDayTimes.js';
import { useNameOf, useNamesOf } from '../../hooks/members/useNames.js';
import { useMarkRead } from '../../hooks/reports/useUnreadReports.js';
import { useProduction, useRowsWhere, useViewer } from '../../hooks/useProduction.js';
import { dotted } from '../../utils/wording.js';
import { Card, Chip, HeroCard, Scroll, SectionLabel, Spread, Stack, Text } from '../kit/index.js';
import DeliveryBanner from './DeliveryBanner.js';
import IncidentCard from './IncidentCard.js';
import ReportActions from './ReportActions.js';
import RichText from './RichText.js';
import TimingsCard from './TimingsCard.js';
import TimingsLabel from './TimingsLabel.js';
import Totals from './Totals.js';

function Section({ name, text, isOwn }) {
  return (
    <Card edge={isOwn && 'accent'}>
      <Spread>
        <Text role="heading" aria-level={3} bold tone="accent">
          {name}
        </Text>
        {isOwn && <Chip tone="accent" title="Your department" />}
      </Spread>
      <RichText selectable text={text} />
    </Card>
  );
}

/** A report as it is read. */
export default function ReportDetail({ report, onDeleted }) {
  const production = useProduction();
  const viewer = useViewer();
  const sections = useRowsWhere('report-sections', 'reportId', report.id);
  const incidents = useRowsWhere('incidents', 'reportId', report.id);
  const author = useNameOf(report.authorId);
  const namesOf = useNamesOf();
  const times = useDayTimes();
  useMarkRead(report);
  const page = useMemo(
    () => layOutReport({ production, report, sections, incidents }),
    [production, report, sections, incidents]
  );

  return (
    <Scroll footer={<ReportActions report={report} onDeleted={onDeleted} />}>
      {report.delivery && <DeliveryBanner report={report} />}
      <HeroCard>
        <Stack gap="gap">
          <Stack gap="xs">
            <Text variant="label" tone="soft">
              {dotted(page.kind, report.status === 'draft' && 'Draft')}
            </Text>
            <Text role="heading" aria-level={2} variant="title">
              {page.title}
            </Text>
            <Text variant="small" tone="soft">
              {dotted(page.day, author)}
            </Text>
          </Stack>
          <Totals totals={page.totals} />
        </Stack>
      </HeroCard>
      {page.timings.length + page.incidents.length + page.sections.length === 0 && (
        <Text tone="soft">It has no timings, incidents or notes.</Text>
      )}
      {page.timings.length > 0 && (
        <Stack>
          <TimingsLabel report={report} />
          <TimingsCard lines={page.timings} />
        </Stack>
      )}
      {page.incidents.length > 0 && (
        <Stack>
          <SectionLabel title="Incidents" />
          {page.incidents.map((incident) => (
            <IncidentCard key={incident.id} incident={incident} />
          ))}
        </Stack>
      )}
      {page.sections.length > 0 && (
        <Stack>
          <SectionLabel title="Notes" />
          {page.sections.map(({ key, ...section }) => (
            <Section key={key} {...section} isOwn={viewer.departments.includes(key)} />
          ))}
        </Stack>
      )}
      <Text variant="small" tone="muted">
        {report.publishedAt
          ? dotted(
              `Published to ${namesOf(report.recipientIds, report.toDepartments)} (${times.full(report.publishedAt)})`,
              report.correctedAt && `Corrected (${times.full(report.correctedAt)})`
            )
          : 'Only admins and stage managers see a draft.'}
      </Text>
    </Scroll>
  );
}
