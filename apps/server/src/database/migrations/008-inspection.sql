CREATE TABLE risk_notices (
  LIKE signable_columns INCLUDING ALL,
  worker_id uuid NOT NULL REFERENCES workers,
  position text NOT NULL,
  site_id uuid,
  issued_on date NOT NULL,
  basis text NOT NULL,
  picked_ids jsonb NOT NULL,
  workplace text NOT NULL,
  procedures text NOT NULL,
  substances text NOT NULL,
  emergencies text NOT NULL,
  risks jsonb NOT NULL
);
CREATE INDEX ON risk_notices (worker_id);

CREATE TABLE document_receipts (
  LIKE signable_columns INCLUDING ALL,
  worker_id uuid NOT NULL REFERENCES workers,
  document_id uuid NOT NULL REFERENCES documents,
  document_version integer NOT NULL,
  title text NOT NULL,
  sha256 text NOT NULL,
  issued_on date NOT NULL
);
CREATE INDEX ON document_receipts (worker_id);
CREATE INDEX ON document_receipts (document_id, document_version);

CREATE TABLE work_programmes (
  LIKE signable_columns INCLUDING ALL,
  matrix_id uuid NOT NULL,
  matrix_version_id uuid NOT NULL,
  matrix_name text NOT NULL,
  due_on date NOT NULL,
  measures jsonb NOT NULL,
  approver_name text NOT NULL,
  approver_email text,
  approver_rut text,
  evaluated_on date,
  evaluation text NOT NULL,
  UNIQUE (matrix_version_id, version)
);

CREATE TABLE archives (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  kind text NOT NULL,
  company_id uuid,
  worker_id uuid,
  name text NOT NULL,
  "from" date NOT NULL,
  "to" date NOT NULL,
  total integer NOT NULL,
  done integer NOT NULL,
  size double precision,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON archives (org_id, created_at);

CREATE INDEX ON findings (company_id, due_date)
  WHERE progress <> 'closed' AND withdrawn_at IS NULL AND source_type <> 'programme';
