/** The form of `POST /files`: its fields, then the file. */
export function uploadForm({ name = 'notes.txt', bytes = 'Strike the set.', type, ...fields }) {
  const form = new FormData();
  for (const [field, value] of Object.entries(fields))
    form.append(field, typeof value === 'string' ? value : JSON.stringify(value));
  form.append('file', new Blob([bytes], { type }), name);
  return form;
}

/** Uploads to a company's production, and resolves to the file's row. */
export const upload = (person, { productionId }, file = {}) =>
  person.post('/files', uploadForm({ productionId, ...file }));
