import { Refusal } from '@wingcall/rules/errors.js';
import { ACCESS } from '../../http/access.js';

export default function createHealthFeature({ bus }) {
  function handle() {
    if (!bus.isListening()) throw new Refusal('unreachable');
  }
  return { routes: [{ method: 'GET', path: '/health', access: ACCESS.anyone, handle }] };
}
