-- A role that reviews reports and can read nothing else. Run once, as a role with CREATEROLE that owns the tables.
CREATE ROLE report_reviewer NOLOGIN;
GRANT USAGE ON SCHEMA public TO report_reviewer;
GRANT SELECT, UPDATE (reviewed_at) ON report_queue TO report_reviewer;
