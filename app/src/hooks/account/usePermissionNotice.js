import { useAction } from '../useAction.js';
import { useServices, useStore } from '../useStore.js';

/** `{ isRefused, title, message, action }` while notifications are not allowed, or else null. */
export function usePermissionNotice() {
  const { openSettings } = useServices().notifications;
  const { permission, askPermission } = useStore('push');
  const [ask] = useAction(askPermission);

  if (permission === 'undetermined') {
    return {
      isRefused: false,
      title: 'Never miss a call',
      message: 'Get call changes, notes and sign-in approvals as notifications.',
      action: { label: 'Turn on', run: ask },
    };
  }
  if (permission !== 'denied') return null;
  const loss = 'Approvals and call changes will not arrive as notifications.';
  return {
    isRefused: true,
    title: 'Notifications are off',
    message: openSettings ? loss : `${loss} Allow them in this browser’s site settings.`,
    action: openSettings && { label: 'Settings', run: openSettings },
  };
}
