import { findDepartment } from '@wingcall/rules/departments.js';
import { refuseField } from '@wingcall/rules/errors.js';

/** The `prepare` hook that gives a department anchor its department, and no other anchor one. */
export async function prepareAudience(change, { row, values }) {
  if (!('visibility' in values || 'department' in values)) return values;
  const { visibility, department: named, authorId } = { ...row, ...values };
  if (visibility !== 'department') return { ...values, visibility, department: null };

  const own = authorId === change.viewer.userId ? change.viewer.departments : [];
  const department = named ?? own[0] ?? null;
  if (department !== null && department !== row?.department && !own.includes(department)) {
    const { departments } = await change.find('productions', change.productionId);
    if (!findDepartment(departments, department))
      throw refuseField('department', 'This production has no such department.');
  }
  return { ...values, visibility, department };
}

/** The `erasing` hook: removes the anchors that only this person could see, and their traces. */
export async function erasePrivateAnchors(database, change, userId) {
  const { productionId, transaction } = change;
  const unshared = await change.list('anchors', {
    authorId: userId,
    visibility: ['private', 'department'],
    department: null,
  });
  await change.remove('anchors', unshared);

  const wasUnshared = `"productionId" = $1 AND kind = 'anchors' AND audience->>'authorId' = $2
    AND audience->>'visibility' <> 'company' AND audience->>'department' IS NULL`;
  const statements = [
    `DELETE FROM history_entries WHERE ${wasUnshared} OR "productionId" = $1 AND kind = 'anchors'
       AND "rowId" IN (SELECT "rowId" FROM history_entries WHERE ${wasUnshared} AND reason = 'deleted')`,
    `DELETE FROM departures WHERE ${wasUnshared}`,
  ];
  for (const statement of statements)
    await database.sql(statement, [productionId, userId], transaction);
}
