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

export const departmentName = (departments, key) => findDepartment(departments, key)?.name ?? key;
