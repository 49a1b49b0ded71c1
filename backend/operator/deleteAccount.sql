-- Asks for the deletion of the account at :email, as its person would. An owner's is left alone.
WITH person AS (
  SELECT id, ARRAY(SELECT name || ' ' || id FROM productions WHERE "ownerId" = users.id) AS owns
  FROM users WHERE email = lower(:'email')
),
asked AS (
  UPDATE users SET "deletionRequestedAt" = coalesce("deletionRequestedAt", now())
  FROM person WHERE users.id = person.id AND owns = '{}' RETURNING "deletionRequestedAt"
)
SELECT (TABLE asked) AS "asked at", owns AS "still owns" FROM person;
