const FOR_GOOD = { keepInHistory: false };

/**
 * Removes a person from a production's chat, and has every device drop its copy of what they said.
 * Their photos are files, which that feature erases.
 */
export async function erasePerson({ database, bus }, { log }, change, userId) {
  const { productionId, transaction } = change;
  const run = (statement) => database.sql(statement, [productionId, userId], transaction);

  await log.takeTurn(change);
  // A quote is looked up when it is read, so it goes with its message.
  await run('DELETE FROM messages WHERE "productionId" = $1 AND "authorId" = $2');
  await run(
    `UPDATE messages SET
       "mentionIds" = array_remove("mentionIds", $2::uuid),
       reactions = (
         SELECT coalesce(jsonb_agg(kept), '[]') FROM jsonb_array_elements(reactions) AS kept
         WHERE (kept ->> 'userId')::uuid <> $2
       )
     WHERE "productionId" = $1 AND (
       $2 = ANY ("mentionIds") OR reactions @> jsonb_build_array(jsonb_build_object('userId', $2))
     )`
  );

  const evidence = await change.list('content-reports', { authorId: userId });
  await change.remove('content-reports', evidence, FOR_GOOD);
  // What they reported still needs a decision, so those reports stay, without their name or words.
  const made = await change.list('content-reports', { reporterId: userId });
  const unsigned = made.map((report) => [report, { reporterId: null, comment: '' }]);
  await change.updateMany('content-reports', unsigned);
  await change.remove('silences', await change.list('silences', { userId }), FOR_GOOD);

  const where = { id: productionId };
  await database.models.ChatCounter.increment('erasures', { where, transaction });
  await bus.publish('chat-reset', { productionId }, transaction);
}
