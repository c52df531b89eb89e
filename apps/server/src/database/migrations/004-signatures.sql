CREATE TABLE signature_requests (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL,
  target_type text NOT NULL,
  target_id uuid NOT NULL,
  label text NOT NULL,
  worker_id uuid,
  signer_name text NOT NULL,
  signer_rut text,
  signer_email text,
  signer_phone text,
  capacity text NOT NULL,
  state text NOT NULL,
  channel text,
  sent_at timestamptz,
  expires_at timestamptz,
  signed_at timestamptz,
  decline_reason text,
  content jsonb,
  evidence jsonb,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON signature_requests (target_id);
CREATE INDEX ON signature_requests (worker_id);
CREATE INDEX ON signature_requests (company_id, created_at, id) WHERE state <> 'signed';

-- Holds no rows. Every table of records that people sign copies its columns and indexes.
CREATE TABLE signable_columns (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL,
  state text NOT NULL,
  version integer NOT NULL,
  previous_id uuid UNIQUE,
  signed_at timestamptz,
  superseded_at timestamptz,
  archived_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON signable_columns (company_id, created_at, id);

CREATE TABLE training_sessions (
  LIKE signable_columns INCLUDING ALL,
  site_id uuid,
  topic text NOT NULL,
  instructor text NOT NULL,
  date date NOT NULL,
  hours double precision NOT NULL,
  kind text NOT NULL,
  attendee_ids uuid[] NOT NULL,
  absent_ids uuid[] NOT NULL,
  results jsonb NOT NULL
);
CREATE INDEX ON training_sessions (company_id, date, id);

CREATE TABLE ppe_items (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  name text NOT NULL,
  certification text NOT NULL,
  replace_months integer,
  sized boolean NOT NULL,
  archived_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON ppe_items (org_id);
CREATE UNIQUE INDEX ON ppe_items (org_id, fold(name)) WHERE archived_at IS NULL;

CREATE TABLE ppe_deliveries (
  LIKE signable_columns INCLUDING ALL,
  worker_id uuid NOT NULL REFERENCES workers,
  items jsonb NOT NULL,
  delivered_at timestamptz NOT NULL
);
CREATE INDEX ON ppe_deliveries (worker_id);
CREATE INDEX ON ppe_deliveries (company_id, delivered_at, id);

ALTER TABLE workers ADD sizes jsonb NOT NULL DEFAULT '{}';

CREATE TABLE committees (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL REFERENCES companies,
  site_id uuid,
  name text NOT NULL,
  constituted_on date NOT NULL,
  valid_until date NOT NULL,
  elected_on date,
  registered_on date,
  archived_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON committees (company_id);

CREATE TABLE committee_members (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  committee_id uuid NOT NULL REFERENCES committees,
  worker_id uuid REFERENCES workers,
  user_id uuid REFERENCES users,
  side text NOT NULL,
  kind text NOT NULL,
  office text,
  created_at timestamptz NOT NULL,
  UNIQUE (worker_id, committee_id),
  UNIQUE (user_id, committee_id),
  UNIQUE (committee_id, office)
);

CREATE TABLE meetings (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL,
  committee_id uuid NOT NULL REFERENCES committees,
  scheduled_at timestamptz NOT NULL,
  place text NOT NULL,
  agenda text NOT NULL,
  state text NOT NULL,
  attendee_ids uuid[] NOT NULL,
  notices integer NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON meetings (committee_id);

CREATE TABLE minutes (
  LIKE signable_columns INCLUDING ALL,
  meeting_id uuid NOT NULL REFERENCES meetings,
  committee_id uuid NOT NULL,
  body text NOT NULL,
  agreements jsonb NOT NULL,
  sitting jsonb NOT NULL,
  UNIQUE (meeting_id, version)
);
