import { byDepartment } from '@wingcall/rules/reports/layout.js';
import { MOST_ENTRIES } from '@wingcall/rules/reports/resources.js';
import { pointsOf } from '@wingcall/rules/reports/richText.js';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useSaySent } from '../../hooks/company/useUnsent.js';
import { useAction } from '../../hooks/useAction.js';
import { useDepartments, useEditor, useRowsWhere } from '../../hooks/useProduction.js';
import { countOf } from '../../utils/wording.js';
import { Button, SectionLabel, Sheet, Stack, Text, Toggle } from '../kit/index.js';

/** Turns each point in the departments' sections into a note, which they can acknowledge and tick off. */
export default function SendOnSheet({ report, onClose }) {
  const editor = useEditor();
  const departments = useDepartments();
  const sections = useRowsWhere('report-sections', 'reportId', report.id);
  const saySent = useSaySent();
  const [choices, setChoices] = useState({});

  function describe(section, name) {
    const points = pointsOf(section.text).map((text) => {
      const [key, wasSent] = [section.id + text, section.sentPoints.includes(text)];
      return { key, text, wasSent, isChosen: choices[key] ?? !wasSent };
    });
    return { section, name, points, chosen: points.filter(({ isChosen }) => isChosen) };
  }
  const groups = byDepartment(sections, departments)
    .slice(0, departments.length)
    .flatMap(({ name, rows }) => rows.map((section) => describe(section, name)))
    .filter(({ points }) => points.length > 0);
  const count = groups.flatMap(({ chosen }) => chosen).length;

  const [handleSend, isBusy] = useAction(async () => {
    for (const { section, chosen } of groups) {
      const texts = chosen.map(({ text }) => text);
      const addressing = { toDepartments: [section.department], reportId: report.id };
      for (const text of texts) await editor.create('notes', { text, ...addressing });
      const sentPoints = [...section.sentPoints, ...texts].slice(-MOST_ENTRIES);
      await editor.update('report-sections', section, { sentPoints });
    }
    onClose();
    saySent(`${countOf(count, 'note')} sent`);
  });

  return (
    <Sheet
      title="Send on as notes"
      subtitle="Each point becomes a note to its department."
      onClose={onClose}
      footer={
        <Button
          icon={Send}
          title={count > 0 ? `Send ${countOf(count, 'note')}` : 'Nothing to send'}
          disabled={count === 0}
          isBusy={isBusy}
          onPress={handleSend}
        />
      }
    >
      {groups.length === 0 && <Text tone="muted">Write in a department’s section first.</Text>}
      {groups.map(({ section, name, points }) => (
        <Stack key={section.id}>
          <SectionLabel title={name} />
          {points.map(({ key, text, wasSent, isChosen }) => (
            <Toggle
              key={key}
              label={text}
              hint={wasSent && 'Already sent'}
              value={isChosen}
              onChange={(isOn) => setChoices({ ...choices, [key]: isOn })}
            />
          ))}
        </Stack>
      ))}
    </Sheet>
  );
}
