import * as Haptics from 'expo-haptics';

// A browser allows it only once the page has been touched.
const mayVibrate = () => globalThis.navigator?.userActivation?.hasBeenActive ?? true;

export function createTouchFeedbackService() {
  // A device with no motor rejects, which is no reason to fail the tap.
  const play = (effect) => () =>
    void (feedback.enabled && mayVibrate() && effect().catch(() => {}));
  const feedback = {
    enabled: true,
    tick: play(Haptics.selectionAsync),
    thump: play(() => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy)),
    alert: play(() => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
  };
  return feedback;
}
