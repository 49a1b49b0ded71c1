import { Field } from '../kit/index.js';

/** A phone's field grows by itself, and its Return key starts a new line. */
export default function ComposerField({ onEnter, ...props }) {
  return <Field multiline hideLabel {...props} />;
}
