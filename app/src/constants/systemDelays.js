/** How long a phone takes over things whose end it does not report. */
export const SYSTEM_DELAYS_MS = {
  iosModalGone: 80,
  iosPickerGone: 650,
  androidWindowFocus: 120,
};
