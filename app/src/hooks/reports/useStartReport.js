import { reportFromRun } from '@wingcall/rules/reports/fromRun.js';
import { nextTitle, TEMPLATES } from '@wingcall/rules/reports/templates.js';
import { workingDay } from '@wingcall/rules/reports/timings.js';
import { REPORT_ROUTES } from '../../constants/routes/reports.js';
import { useAction } from '../useAction.js';
import { useNavigator } from '../useNavigator.js';
import { useEditor, useProduction, useProductionApi, useRows } from '../useProduction.js';
import { useServices } from '../useStore.js';

/** `[start, isBusy]`. `start` takes `{ template }` or an ended run's `{ sessionId }`, and opens the draft. */
export function useStartReport() {
  const navigator = useNavigator();
  const editor = useEditor();
  const api = useProductionApi();
  const reports = useRows('reports');
  const { timeZone } = useProduction();
  const { clock } = useServices();

  function fromTemplate(template) {
    const { timings } = TEMPLATES[template];
    return {
      report: { template, timings, date: workingDay(clock.now(), timeZone) },
      incidents: [],
    };
  }

  return useAction(async ({ template, sessionId }) => {
    const { report, incidents } = sessionId
      ? reportFromRun(await api.get(`/sessions/${sessionId}/summary`), timeZone)
      : fromTemplate(template);
    const title = nextTitle(report.template, reports);
    const { id: reportId } = await editor.create('reports', { ...report, title });
    await Promise.all(
      incidents.map((values) => editor.create('incidents', { ...values, reportId }))
    );
    navigator.open(REPORT_ROUTES.edit, { reportId });
  });
}
