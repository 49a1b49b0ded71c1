export const sql = `
  CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE,
    "displayName" text NOT NULL DEFAULT '',
    "notificationSettings" jsonb NOT NULL DEFAULT '{}',
    "createdAt" timestamptz NOT NULL,
    "deletionRequestedAt" timestamptz
  );

  CREATE TABLE devices (
    id uuid PRIMARY KEY,
    "userId" uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    name text NOT NULL,
    platform text NOT NULL,
    "tokenHash" text NOT NULL UNIQUE,
    "pushToken" text,
    trusted boolean NOT NULL DEFAULT true,
    "createdAt" timestamptz NOT NULL,
    "lastSeenAt" timestamptz NOT NULL
  );
  CREATE INDEX ON devices ("userId");

  CREATE TABLE code_challenges (
    key text PRIMARY KEY,
    challenge jsonb NOT NULL,
    "updatedAt" timestamptz NOT NULL
  );

  CREATE TABLE rate_limits (
    key varchar(255) PRIMARY KEY,
    points integer NOT NULL DEFAULT 0,
    expire bigint
  );
`;
