import { timing } from '@wingcall/rules/reports/resources.js';
import { blankTiming, TIMING_KIND_NAMES } from '@wingcall/rules/reports/templates.js';
import { withTiming } from '@wingcall/rules/reports/timings.js';
import { formatDuration, parseDuration } from '@wingcall/rules/time.js';
import { useState } from 'react';
import { z } from 'zod';
import { useDraftForm } from '../../hooks/useDraftForm.js';
import { useEditor } from '../../hooks/useProduction.js';
import { optionsFrom } from '../../utils/options.js';
import { Abreast, DateField, FormField, Picker, Sheet } from '../kit/index.js';
import SaveOrDelete from './SaveOrDelete.js';

const KINDS = optionsFrom(TIMING_KIND_NAMES);
const CLOCKS = { start: 'Start', end: 'End' };

const isDuration = (typed) => timing.shape.durationSec.safeParse(parseDuration(typed)).success;
const schema = timing.extend({
  durationSec: z
    .string()
    .refine(isDuration, 'Use a length like 58:20 or 1:04:00.')
    .transform(parseDuration),
});

/** Edits the timing at `index`. One past the last adds another. */
export default function TimingSheet({ report: current, index, onClose }) {
  const editor = useEditor();
  // The index means nothing in timings that someone else changes while this is open.
  const [report] = useState(current);
  const existing = report.timings[index];
  const { durationSec, ...start } = existing ?? blankTiming('hold', '');

  const save = (timings) => editor.update('reports', report, { timings }).then(onClose);
  const replaceWith = (...entries) =>
    save(report.timings.flatMap((entry) => (entry === existing ? entries : entry)));

  const form = useDraftForm({
    name: `timing:${report.id}:${existing ? `${index}:${existing.label}` : 'new'}`,
    schema,
    defaultValues: {
      ...start,
      durationSec: durationSec === null ? '' : formatDuration(durationSec),
    },
    onSubmit: (values) =>
      existing ? replaceWith(values) : save(withTiming(report.timings, values)),
  });

  function handleClock(name, time) {
    form.setValue(name, time);
    form.setValue('durationSec', '');
  }

  return (
    <Sheet
      title={existing ? existing.label : 'New timing'}
      onClose={onClose}
      footer={
        <SaveOrDelete form={form} noun="timing" onDelete={existing && (() => replaceWith())} />
      }
    >
      <Abreast>
        {Object.entries(CLOCKS).map(([name, label]) => (
          <FormField
            key={name}
            form={form}
            name={name}
            label={label}
            as={DateField}
            mode="time"
            onChange={(time) => handleClock(name, time)}
          />
        ))}
      </Abreast>
      <FormField form={form} name="label" label="Name" placeholder="Hold for the revolve" />
      <FormField form={form} name="kind" label="Kind" as={Picker} options={KINDS} />
      <FormField
        form={form}
        name="durationSec"
        label="Exact length"
        hint="From a stopwatch, like 58:20. Left blank, it runs from start to end."
        keyboardType="numbers-and-punctuation"
      />
    </Sheet>
  );
}
