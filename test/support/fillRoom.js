/** Writes "Line 1 of the story" onwards straight into the company room, a minute apart. */
export const fillRoom = ({ database }, { productionId, roomIds, admin }, count) =>
  database.sql(
    `WITH counter AS (
       UPDATE chat_counters SET revision = revision + $4 WHERE id = $1 RETURNING revision - $4 AS base
     )
     INSERT INTO messages
       (id, "productionId", "roomId", "authorId", position, revision, text, "searchText", "createdAt")
     SELECT gen_random_uuid(), $1, $2, $3, base + n, base + n, words, lower(words),
       now() - ($4 - n) * interval '1 minute'
     FROM counter, generate_series(1, $4) AS n, format('Line %s of the story', n) AS words`,
    [productionId, roomIds.company, admin.userId, count]
  );
