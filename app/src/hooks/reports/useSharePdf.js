import { pdfName } from '@wingcall/rules/reports/layout.js';
import { useAction } from '../useAction.js';
import { usePreference } from '../useKept.js';
import { useActions, useServices } from '../useStore.js';

/** `[share, isBusy]`. Confidential incidents are left out unless `share({ confidential: true })`. */
export function useSharePdf(report) {
  const { transfers } = useServices();
  const { flush } = useActions('outbox');
  const [paper] = usePreference('paper', 'A4');

  return useAction(async ({ confidential = false } = {}) => {
    await flush();
    const path = `/productions/${report.productionId}/reports/${report.id}/report.pdf`;
    const file = { name: pdfName(report), mime: 'application/pdf' };
    await transfers.share(`${path}?confidential=${confidential}&paper=${paper}`, file);
  });
}
