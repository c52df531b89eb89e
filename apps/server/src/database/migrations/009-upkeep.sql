CREATE TABLE backup_runs (
  ended_at timestamptz PRIMARY KEY DEFAULT clock_timestamp(),
  succeeded boolean NOT NULL
);

CREATE TABLE busy_job_pools (
  id text PRIMARY KEY,
  seen_at timestamptz NOT NULL
);

CREATE TABLE integrity_checks (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  result jsonb,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON integrity_checks (org_id, created_at);
