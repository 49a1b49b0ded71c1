import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { departmentsAs, membersByDepartment, searchMembers } from '../../rules/company/members.js';
import { newDepartmentKey, STARTING_DEPARTMENTS } from '../../rules/departments.js';
import { searchZones } from '../../rules/productions/zoneChoices.js';
import { departmentKey } from '../../rules/schemas.js';
import { isTimeZone } from '../../rules/zones.js';

const zoe = { displayName: 'Zoë Hart', title: 'Ferryman', departments: ['cast', 'band'] };
const ned = { displayName: 'Ned Moss', title: '', departments: ['flys'] };

describe('members', () => {
  it('are listed under each of their departments, or under none', () => {
    const groups = membersByDepartment([zoe, ned], STARTING_DEPARTMENTS);
    assert.deepEqual(
      groups.filter(({ members }) => members.length > 0),
      [
        { name: 'Cast', members: [zoe] },
        { name: 'Band', members: [zoe] },
        { name: 'No department', members: [ned] },
      ]
    );
  });

  it('are found by name or character, without accents', () => {
    for (const query of ['zoe', ' FERRY'])
      assert.deepEqual(searchMembers([zoe, ned], query), [zoe]);
  });
});

describe('a new department', () => {
  it('gets a valid key that no other has', () => {
    const names = fc
      .string({ unit: 'binary', maxLength: 40 })
      .map((typed) => departmentKey.safeParse(typed).data)
      .filter(Boolean);
    const holds = (name) => {
      const first = newDepartmentKey(STARTING_DEPARTMENTS, name);
      const second = newDepartmentKey([{ key: first }], name);
      assert.notEqual(first, second);
      assert.equal(departmentKey.parse(second), second);
    };
    fc.assert(fc.property(names, holds), { seed: 7, examples: [['Sound'], ['İ'.repeat(40)]] });
  });
});

describe('time zones on offer', () => {
  it('are all real, with the favourites first', () => {
    const zones = searchZones('', ['Europe/Oslo']);
    assert.equal(zones[0], 'Europe/Oslo');
    assert.ok(zones.every(isTimeZone));
  });

  it('are found by city, or by a full name that is not listed', () => {
    assert.deepEqual(searchZones('new york', []), ['America/New_York']);
    assert.deepEqual(searchZones('US/Eastern', []), ['US/Eastern']);
    assert.deepEqual(searchZones('Europe/Illyria', []), []);
  });
});

it('a new role brings its usual department, unless others were chosen', () => {
  const offered = (role, ...departments) =>
    departmentsAs(role, { role: 'cast', departments }, STARTING_DEPARTMENTS);
  assert.deepEqual(offered('musician', 'cast'), ['band']);
  assert.deepEqual(offered('crew', 'cast'), []);
  assert.deepEqual(offered('admin', 'cast'), ['cast']);
  assert.deepEqual(offered('musician', 'sound'), ['sound']);
});
