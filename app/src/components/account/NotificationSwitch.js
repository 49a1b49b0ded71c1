import { NOTIFICATION_KINDS, wantsNotification } from '@wingcall/rules/PushGateway.js';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction.js';
import { useActions, useServices, useUser } from '../../hooks/useStore.js';
import { Toggle } from '../kit/index.js';

/** One kind of notification on one channel. It moves at once, and back if saving fails. */
export default function NotificationSwitch({ kind, channel, isNamed, disabled }) {
  const { api } = useServices();
  const { setUser } = useActions('auth');
  const { notificationSettings } = useUser();
  const [wanted, setWanted] = useState(false);

  const [save, isSaving] = useAction(async (isOn) => {
    setWanted(isOn);
    setUser(await api.patch('/me', { notificationSettings: { [kind]: { [channel]: isOn } } }));
  });

  return (
    <Toggle
      hideLabel={!isNamed}
      title={`By ${channel}`}
      label={`${NOTIFICATION_KINDS[kind].name} by ${channel}`}
      value={isSaving ? wanted : wantsNotification(notificationSettings, kind, channel)}
      disabled={disabled}
      onChange={save}
    />
  );
}
