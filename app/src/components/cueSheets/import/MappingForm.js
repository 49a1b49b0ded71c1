import { pick } from '@wingcall/rules/collections.js';
import { COLUMN_ROLES, cuesOf } from '@wingcall/rules/cues/columnRoles.js';
import { usualType } from '@wingcall/rules/runsheets/cardTypes.js';
import { useState } from 'react';
import { useDepartments } from '../../../hooks/useProduction.js';
import { CARD_TYPE_OPTIONS, departmentOptions, optionsFrom } from '../../../utils/options.js';
import { Picker, Row, Scroll, SectionLabel, Sheet, Stack, Toggle } from '../../kit/index.js';
import ColumnRow from './ColumnRow.js';

const NO_HEADER = { row: 0, text: 'Every row is a cue.' };
const headerName = (row) => (row ? `Header in row ${row}` : 'No header row');

/** Corrects how a file is read. `onChange` gets a mapping; what it leaves out is guessed again. */
export default function MappingForm({
  reading: { worksheets, topRows, columns },
  mapping,
  onChange,
}) {
  const departments = useDepartments();
  const [open, setOpen] = useState(null);
  const handleClose = () => setOpen(null);
  const correct = (field) => (value) => onChange({ ...mapping, [field]: value });
  const roles = optionsFrom(COLUMN_ROLES);
  const departmentRoles = departments.map(({ key, name }) => ({
    value: cuesOf(key),
    label: `${name} cues`,
  }));
  const roleName = (role) =>
    [...roles, ...departmentRoles].find(({ value }) => value === role)?.label ?? 'Cues';
  const titleOf = ({ name, letter }) => name || `Column ${letter}`;

  function handleRole(role) {
    // A row has one cue number, so giving it to this column takes it from another.
    const kept = (other) => (other === role && role === 'cueNumber' ? 'ignore' : other);
    correct('columns')(
      mapping.columns.map((other, index) => (index === open ? role : kept(other)))
    );
    handleClose();
  }

  function handleHeader(headerRow) {
    onChange({ ...pick(mapping, ['worksheet', 'department', 'type']), headerRow });
    handleClose();
  }

  return (
    <Scroll gap="md">
      {worksheets.length > 1 && (
        <Picker
          label="Worksheet"
          options={worksheets.map((label, value) => ({ value, label }))}
          value={mapping.worksheet}
          onChange={(worksheet) => onChange({ worksheet })}
        />
      )}
      <Picker
        label="Department"
        hint="Used where a row names no department."
        options={departmentOptions(departments)}
        value={mapping.department}
        onChange={(department) => onChange({ ...mapping, department, type: usualType(department) })}
      />
      <Picker
        label="Type"
        options={CARD_TYPE_OPTIONS}
        value={mapping.type}
        onChange={correct('type')}
      />
      <Stack>
        <SectionLabel title="Columns" />
        <Row title={headerName(mapping.headerRow)} onPress={() => setOpen('header')} />
        {columns.map((column, index) =>
          column.samples.length === 0 ? null : (
            <ColumnRow
              key={column.letter}
              column={column}
              title={titleOf(column)}
              readAs={roleName(mapping.columns[index])}
              isIgnored={mapping.columns[index] === 'ignore'}
              onPress={() => setOpen(index)}
            />
          )
        )}
      </Stack>
      {mapping.columns.includes('cueNumber') && (
        <Toggle
          label="Rows with no number are headings"
          hint="When this is off, they are read as cues."
          value={mapping.unnumberedAreHeadings}
          onChange={correct('unnumberedAreHeadings')}
        />
      )}
      {open === 'header' && (
        <Sheet title="Which row names the columns?" gap="sm" onClose={handleClose}>
          {[NO_HEADER, ...topRows].map(({ row, text }) => (
            <Row
              key={row}
              title={headerName(row)}
              subtitle={text}
              isSelected={row === mapping.headerRow}
              onPress={() => handleHeader(row)}
            />
          ))}
        </Sheet>
      )}
      {columns[open] && (
        <Sheet
          title={titleOf(columns[open])}
          subtitle={columns[open].samples.join(', ')}
          onClose={handleClose}
        >
          <Picker
            label="This column holds"
            options={roles}
            value={mapping.columns[open]}
            onChange={handleRole}
          />
          <Picker
            label="Or one department’s cues"
            options={departmentRoles}
            value={mapping.columns[open]}
            onChange={handleRole}
          />
        </Sheet>
      )}
    </Scroll>
  );
}
