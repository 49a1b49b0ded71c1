import { refuseField } from '@wingcall/rules/errors.js';

const addedTo = (field, { row, values }) =>
  [values[field] ?? []].flat().filter((value) => ![row?.[field]].flat().includes(value));

/** Refuses an edit whose `field` gains someone who was never in the production. */
export async function checkPeople(change, field, edit) {
  const ids = addedTo(field, edit);
  if (ids.length > 0 && (await change.list('members', { id: ids })).length < ids.length)
    throw refuseField(field, 'Choose people who are in this production.');
}

/** Refuses an edit whose `field` gains a department that the production does not have. */
export async function checkDepartments(change, field, edit) {
  const keys = addedTo(field, edit);
  if (keys.length === 0) return;
  const { departments } = await change.find('productions', change.productionId);
  if (!keys.every((key) => departments.some((department) => department.key === key)))
    throw refuseField(field, 'Choose departments that this production has.');
}
