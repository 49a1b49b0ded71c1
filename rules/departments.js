/** Rows refer to a department by `key`, so renaming one changes no other row. */
export const STARTING_DEPARTMENTS = [
  'Lighting',
  'Sound',
  'Video',
  'Stage',
  'Wardrobe',
  'Cast',
  'Band',
].map((name) => ({ key: name.toLowerCase(), name, prefix: '' }));

export const findDepartment = (departments, key) =>
  departments.find((department) => department.key === key);

/** Chosen `{ userIds, departments }` without the departments that have since been removed. */
export const withoutRemovedDepartments = (recipients, departments) => ({
  ...recipients,
  departments: recipients.departments.filter((key) => findDepartment(departments, key)),
});

/** The key meant by a key or a name in any case. Other words stay, as cues outlive a department. */
export function departmentKeyFor(departments, written) {
  const isWritten = (word) => word.toLowerCase() === written.toLowerCase();
  const meant =
    findDepartment(departments, written) ??
    departments.find(({ name }) => isWritten(name)) ??
    departments.find(({ key }) => isWritten(key));
  return meant?.key ?? written;
}

export const withDepartmentKey = (departments, values) =>
  values.department
    ? { ...values, department: departmentKeyFor(departments, values.department) }
    : values;

export const departmentName = (departments, key) => findDepartment(departments, key)?.name ?? key;

/** The names for those keys that are still departments, in the production's order. */
export const departmentNames = (departments, keys) =>
  departments.filter(({ key }) => keys.includes(key)).map(({ name }) => name);

/**
 * A free key that reads like the name, since cues show it once their department is removed. The key
 * of a `removed` department still opens its notes and chat, so only its last name gets it back.
 */
export function newDepartmentKey(departments, name, removed = []) {
  const namesake = removed.find((former) => former.name.toLowerCase() === name.toLowerCase());
  if (namesake) return namesake.key;
  const taken = [...departments, ...removed];
  const stem = [...name.toLowerCase()].slice(0, 18).join('').trim();
  let key = stem;
  for (let count = 2; findDepartment(taken, key); count += 1) key = `${stem} ${count}`;
  return key;
}
