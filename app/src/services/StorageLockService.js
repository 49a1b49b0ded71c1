/** A phone runs one copy of the app, so it always owns its storage. */
export const storageLock = {
  claim: (onChange) => onChange(true),
};
