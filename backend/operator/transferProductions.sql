-- Makes the person at :heir an admin and the owner of each production of :email's that they are in.
WITH passing AS (
  SELECT "productionId", heir.id AS "heirId"
  FROM productions JOIN users owner ON owner.id = "ownerId"
  JOIN memberships member USING ("productionId") JOIN users heir ON heir.id = member.id
  WHERE owner.email = lower(:'email') AND heir.email = lower(:'heir')
    AND member.status = 'active' AND heir."deletionRequestedAt" IS NULL
),
-- Devices learn only of rows that carry a new `seq`.
turn AS (
  UPDATE production_counters SET seq = seq + 1 FROM passing WHERE id = "productionId"
  RETURNING id, seq, "heirId"
),
promoted AS (
  UPDATE memberships SET role = 'admin', seq = turn.seq, "accessSeq" = turn.seq
  FROM turn WHERE "productionId" = turn.id AND "userId" = "heirId"
)
UPDATE productions SET "ownerId" = "heirId", seq = turn.seq FROM turn WHERE productions.id = turn.id
RETURNING name AS transferred;
