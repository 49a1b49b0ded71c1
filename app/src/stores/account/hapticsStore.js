import { createStore } from 'zustand/vanilla';

/** Whether this device vibrates. The choice outlasts signing out. */
export const createHapticsStore = ({ services: { haptics }, stores: { preferences } }) =>
  createStore((set) => {
    function apply(isOn) {
      haptics.enabled = isOn;
      set({ isOn });
    }
    return {
      isOn: true,
      load: () => apply(preferences.getState().values.haptics ?? true),
      turn(isOn) {
        apply(isOn);
        preferences.getState().keep('haptics', isOn);
      },
    };
  });
