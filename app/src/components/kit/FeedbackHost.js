import { useFeedbackHost } from './useFeedbackHost.js';

/** Draws the dialog inside a screen that has its own palette and its own place for the toast. */
export default function FeedbackHost() {
  return useFeedbackHost().dialog;
}
