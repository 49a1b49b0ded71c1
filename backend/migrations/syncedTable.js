/** SQL for the table of a synced kind. Released migrations depend on this staying as it is. */
export const syncedTable = (name, columns, { primaryKey = 'id' } = {}) => `
  CREATE TABLE ${name} (
    id uuid NOT NULL,
    "productionId" uuid NOT NULL REFERENCES production_counters ON DELETE CASCADE,
    seq integer NOT NULL,
    stamps jsonb NOT NULL DEFAULT '{}',
    "createdAt" timestamptz NOT NULL,
    "updatedAt" timestamptz NOT NULL,
    ${columns},
    PRIMARY KEY (${primaryKey})
  );
  CREATE INDEX ON ${name} ("productionId", seq);
`;
