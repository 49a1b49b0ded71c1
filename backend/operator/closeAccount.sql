-- Signs out every device of the account at :email, and moves it to an address that no code can reach.
WITH closed AS (
  UPDATE users SET email = email || '.' || left(id::text, 8) || '.invalid'
  WHERE email = lower(:'email') RETURNING id, email
),
-- Erasing an account finds its memberships by address.
readdressed AS (UPDATE memberships SET email = closed.email FROM closed WHERE "userId" = closed.id),
signed_out AS (DELETE FROM devices USING closed WHERE "userId" = closed.id RETURNING devices.*),
unapproved AS (DELETE FROM sign_in_approvals USING closed WHERE "userId" = closed.id),
unsubscribed AS (DELETE FROM calendar_feeds USING closed WHERE "userId" = closed.id)
SELECT email AS "closed as", (
  SELECT count(graphile_worker.add_job('unregister-push', json_build_object(
    'token', "pushToken", 'owner', json_build_object('userId', "userId", 'deviceId', id)
  ))) FROM signed_out WHERE "pushToken" IS NOT NULL
) AS "push tokens dropped"
FROM closed;
