ALTER TABLE findings
  ADD closed_by uuid,
  ADD closing_note text NOT NULL DEFAULT '',
  ADD told_owner_id uuid,
  ADD logged_overdue_on date;
UPDATE findings SET told_owner_id = owner_id;

-- Open findings by their deadline, then closed ones, the latest first.
CREATE FUNCTION finding_urgency(progress text, due_date date) RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN CASE progress WHEN 'closed' THEN 1000000 - (due_date - DATE '1970-01-01') ELSE due_date - DATE '1970-01-01' END;
CREATE INDEX ON findings (company_id, finding_urgency(progress, due_date), id);
CREATE INDEX ON findings (company_id, due_date) WHERE progress <> 'closed' AND withdrawn_at IS NULL;

ALTER TABLE users ADD digest_sent_on date;

CREATE TABLE comments (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  entity_type text NOT NULL,
  entity_id uuid NOT NULL,
  author_id uuid NOT NULL,
  text text NOT NULL,
  photo_keys uuid[] NOT NULL,
  made_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON comments (entity_id);

CREATE TABLE inspection_schedules (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL REFERENCES companies,
  site_id uuid NOT NULL REFERENCES sites,
  template_id uuid NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  subject text NOT NULL,
  frequency text NOT NULL,
  starts_on date NOT NULL,
  due_on date NOT NULL,
  archived_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON inspection_schedules (company_id);
CREATE INDEX ON inspection_schedules (site_id);
CREATE INDEX ON inspection_schedules (owner_id);

ALTER TABLE audits ADD schedule_id uuid, ADD scheduled_for date;
