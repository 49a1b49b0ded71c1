export const sql = `
  CREATE TABLE sign_in_approvals (
    id uuid PRIMARY KEY,
    "userId" uuid REFERENCES users ON DELETE CASCADE,
    "addressKey" text NOT NULL,
    "secretHash" text NOT NULL,
    "newDeviceName" text NOT NULL,
    platform text NOT NULL,
    "networkAddress" text NOT NULL,
    place text,
    choices integer[] NOT NULL,
    number integer NOT NULL,
    status text NOT NULL,
    "isCollected" boolean NOT NULL,
    "requestedAt" timestamptz NOT NULL,
    "expiresAt" timestamptz NOT NULL
  );
  CREATE INDEX ON sign_in_approvals ("userId");
  CREATE INDEX ON sign_in_approvals ("addressKey");

  CREATE INDEX ON devices USING hash ("pushToken");
  CREATE INDEX ON users ("deletionRequestedAt") WHERE "deletionRequestedAt" IS NOT NULL;
`;
