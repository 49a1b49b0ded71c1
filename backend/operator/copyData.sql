-- What the server holds of the person at :email, as one JSON document. It leaves out secrets, and
-- what belongs to others: their words and answers, and who reported or blocked this person.
WITH person AS (SELECT * FROM users WHERE email = lower(:'email')),
held (part, item) AS (
  SELECT found.* FROM person, LATERAL (
    SELECT 'account', to_jsonb(person)
    UNION ALL SELECT 'devices', to_jsonb(t) - 'tokenHash' FROM devices t WHERE "userId" = person.id
    UNION ALL SELECT 'signInRequests', to_jsonb(t) - '{addressKey,secretHash,choices,number}'::text[]
      FROM sign_in_approvals t WHERE "userId" = person.id
    UNION ALL SELECT 'memberships', to_jsonb(t) || jsonb_build_object('production', p.name)
      FROM memberships t JOIN productions p USING ("productionId") WHERE t.email = person.email
    UNION ALL SELECT 'marks', to_jsonb(t) FROM anchors t WHERE "authorId" = person.id
    UNION ALL SELECT 'sceneEdits', to_jsonb(t) - 'text' FROM page_versions t WHERE "authorId" = person.id
    UNION ALL SELECT 'notes', to_jsonb(t) - 'responses' FROM notes t WHERE "authorId" = person.id
    UNION ALL SELECT 'noteAnswers', (responses -> person.id::text) || jsonb_build_object('noteId', id)
      FROM notes WHERE responses ? person.id::text
    UNION ALL SELECT 'reports', jsonb_build_object('id', id, 'title', title, 'date', date)
      FROM reports WHERE "authorId" = person.id
    UNION ALL SELECT 'reportMails', to_jsonb(t) FROM report_mails t WHERE "userId" = person.id
    UNION ALL SELECT 'confirmedCalls', jsonb_build_object('id', id, 'title', title, 'at', at)
      FROM call_times WHERE "confirmedIds" ? person.id::text
    UNION ALL SELECT 'calendarFeeds', to_jsonb(t) FROM calendar_feeds t WHERE "userId" = person.id
    UNION ALL SELECT 'files', to_jsonb(t) FROM files t WHERE "uploadedBy" = person.id
    UNION ALL SELECT 'downloads', to_jsonb(t) FROM download_choices t WHERE "userId" = person.id
    UNION ALL SELECT 'messages', to_jsonb(t) - 'searchText' - 'reactions'
      FROM messages t WHERE "authorId" = person.id
    UNION ALL SELECT 'reactions', reaction || jsonb_build_object('messageId', id)
      FROM messages, jsonb_array_elements(reactions) reaction WHERE reaction ->> 'userId' = person.id::text
    UNION ALL SELECT 'rooms', to_jsonb(t) FROM room_marks t WHERE "userId" = person.id
    UNION ALL SELECT 'blocks', to_jsonb(t) FROM blocks t WHERE "blockerId" = person.id
    UNION ALL SELECT 'messageReportsMade', to_jsonb(t) - '{text,fileId,decidedBy}'::text[]
      FROM content_reports t WHERE "reporterId" = person.id
    UNION ALL SELECT 'messagesReported', to_jsonb(t) - '{reporterId,comment,decidedBy,outcomeSeen}'::text[]
      FROM content_reports t WHERE "authorId" = person.id
    UNION ALL SELECT 'moderation', to_jsonb(t) - 'adminId' FROM moderation_entries t WHERE "subjectId" = person.id
    UNION ALL SELECT 'companyCalls', to_jsonb(t) FROM company_calls t WHERE "authorId" = person.id
    UNION ALL SELECT 'showEvents', event || jsonb_build_object('sessionId', "sessionId")
      FROM session_log, jsonb_array_elements(events) event WHERE event ->> 'userId' = person.id::text
    UNION ALL SELECT 'earlierVersions', ("values" - 'responses') || jsonb_build_object('id', "rowId", 'of', kind)
      FROM history_entries WHERE person.id::text IN (audience ->> 'authorId', audience ->> 'uploadedBy')
  ) found
)
SELECT jsonb_pretty(jsonb_object_agg(part, items)) AS copy
FROM (SELECT part, jsonb_agg(item - 'stamps' - 'seq' ORDER BY item ->> 'createdAt') AS items FROM held GROUP BY part) parts;
