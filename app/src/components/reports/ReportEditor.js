import {
  byDepartment,
  inTimeOrder,
  timingLines,
  totalLines,
} from '@wingcall/rules/reports/layout.js';
import { TEMPLATES } from '@wingcall/rules/reports/templates.js';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, useState } from 'react';
import { useProduction, useRowsWhere } from '../../hooks/useProduction.js';
import { Button, DateField, Field, HeroCard, SectionLabel, Stack } from '../kit/index.js';
import IncidentCard from './IncidentCard.js';
import IncidentSheet from './IncidentSheet.js';
import SectionEditor from './SectionEditor.js';
import TimingsCard from './TimingsCard.js';
import TimingSheet from './TimingSheet.js';
import TimingsLabel from './TimingsLabel.js';
import Totals from './Totals.js';

function Timings({ report }) {
  const { timeZone } = useProduction();
  const [index, setIndex] = useState(null);
  const lines = useMemo(() => timingLines(report, timeZone), [report, timeZone]);
  const totals = useMemo(() => totalLines(report, timeZone), [report, timeZone]);
  return (
    <Stack>
      <TimingsLabel report={report} />
      <TimingsCard lines={lines} onEdit={setIndex} />
      {totals.length > 0 && (
        <HeroCard>
          <Totals totals={totals} />
        </HeroCard>
      )}
      <Button
        kind="secondary"
        icon={Plus}
        title="Add a timing"
        onPress={() => setIndex(lines.length)}
      />
      {index !== null && (
        <TimingSheet report={report} index={index} onClose={() => setIndex(null)} />
      )}
    </Stack>
  );
}

function Incidents({ reportId }) {
  const incidents = useRowsWhere('incidents', 'reportId', reportId);
  const [sheet, setSheet] = useState(null);
  return (
    <Stack>
      <SectionLabel title="Incidents" />
      {inTimeOrder(incidents).map((incident) => (
        <IncidentCard
          key={incident.id}
          incident={incident}
          onPress={() => setSheet({ incident })}
        />
      ))}
      <Button kind="secondary" icon={Plus} title="Add an incident" onPress={() => setSheet({})} />
      {sheet && <IncidentSheet reportId={reportId} {...sheet} onClose={() => setSheet(null)} />}
    </Stack>
  );
}

/** Every part of a report, open to change. `bind` is from `useSelfSaving`. */
export default function ReportEditor({ report, bind }) {
  const { departments } = useProduction();
  const sections = useRowsWhere('report-sections', 'reportId', report.id);

  const own = (field) => bind(field, { kind: 'reports', field, row: report });

  // Two people who begin the same section offline each keep theirs.
  const renderDepartment = ({ key, name, rows }) =>
    [rows[0], ...rows.slice(1)].map((row, index) => {
      const newRow = { reportId: report.id, department: key };
      const place = `${index}:${key}`;
      const binding = bind(place, { kind: 'report-sections', field: 'text', row, newRow });
      return <SectionEditor key={place} name={name} {...binding} />;
    });

  return (
    <>
      <Field label="Title" {...own('title')} />
      <DateField label="Date" {...own('date')} />
      <Timings report={report} />
      <Incidents reportId={report.id} />
      <Stack>
        <SectionLabel title="Notes" />
        <SectionEditor name={TEMPLATES[report.template].bodyTitle} {...own('body')} />
        {byDepartment(sections, departments).flatMap(renderDepartment)}
      </Stack>
    </>
  );
}
