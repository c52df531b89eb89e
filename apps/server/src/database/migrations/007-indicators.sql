CREATE TABLE hours_worked (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL REFERENCES companies,
  month date NOT NULL,
  hours integer,
  workers integer,
  female_hours integer,
  female_workers integer,
  male_hours integer,
  male_workers integer,
  created_at timestamptz NOT NULL,
  UNIQUE (company_id, month)
);

CREATE INDEX ON audits (company_id, period_day) INCLUDE (compliance_pct) WHERE state = 'signed' AND superseded_at IS NULL;

-- Who was at each training. Of a sheet's versions, only the one in force counts.
CREATE VIEW attendance AS
  SELECT sheet.id AS session_id, sheet.company_id, sheet.kind, sheet.date, sheet.hours, attendee.id AS worker_id,
    sheet.state = 'signed' OR attendee.id = ANY (ARRAY(
      SELECT worker_id FROM signature_requests WHERE target_id = sheet.id AND state = 'signed'
    )) AS signed
  FROM training_sessions AS sheet, unnest(sheet.attendee_ids) AS attendee (id)
  WHERE sheet.superseded_at IS NULL AND (sheet.previous_id IS NULL OR sheet.state = 'signed')
    AND attendee.id <> ALL (sheet.absent_ids);
