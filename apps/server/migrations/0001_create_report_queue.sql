-- The operator's view of reports. It exposes no user, session or user turn.
CREATE VIEW "report_queue" AS
SELECT "id", "created_at", "reason", "note", "scenario_id", "difficulty", "reply_text", "reviewed_at"
FROM "reports";
