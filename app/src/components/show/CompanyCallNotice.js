import { timeInZone } from '@wingcall/rules/zones.js';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useEffect } from 'react';
import { useCompanyCall } from '../../hooks/show/useCompanyCall.js';
import { useServices, useStore } from '../../hooks/useStore.js';
import { dotted } from '../../utils/wording.js';
import DeskNotice from './DeskNotice.js';

/** The stage manager's latest call to the company, until it is acknowledged or grows old. */
export default function CompanyCallNotice({ style }) {
  const { haptics } = useServices();
  const [call, dismiss] = useCompanyCall();
  const production = useStore('views', (views) =>
    views[call?.productionId]?.tables.productions.get(call.productionId)
  );
  const callId = call?.id;

  useEffect(() => {
    if (callId) haptics.alert();
  }, [haptics, callId]);

  if (!call) return null;
  const message = dotted(timeInZone(call.createdAt, production.timeZone), production.name);
  return (
    <DeskNotice
      icon={Megaphone}
      tone="title"
      title={call.text}
      message={message}
      action={{ label: 'Thank you', run: dismiss }}
      style={style}
    />
  );
}
