CREATE EXTENSION IF NOT EXISTS pg_trgm;

ALTER TABLE users ADD muted jsonb NOT NULL DEFAULT '[]';

CREATE TABLE invites (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  email text,
  phone text,
  role text NOT NULL,
  state text NOT NULL,
  invited_by uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  sent_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON invites (org_id);
CREATE UNIQUE INDEX ON invites (org_id, coalesce(email, phone)) WHERE state = 'pending';

CREATE TABLE workers (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL REFERENCES companies,
  rut text NOT NULL,
  name text NOT NULL,
  position text NOT NULL,
  site_id uuid REFERENCES sites,
  email text,
  phone text,
  sex text,
  hired_on date,
  active boolean NOT NULL,
  created_at timestamptz NOT NULL,
  search text GENERATED ALWAYS AS (
    fold(name || ' ' || position || ' ' || rut || ' ' || replace(rut, '.', '') || ' ' || translate(rut, '.-', ''))
  ) STORED,
  UNIQUE (company_id, rut)
);
CREATE INDEX ON workers (company_id, fold(name), id);
CREATE INDEX ON workers (site_id);
CREATE INDEX ON workers USING gin (search gin_trgm_ops) WITH (gin_pending_list_limit = 256);

CREATE TABLE imports (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL,
  kind text NOT NULL,
  added integer NOT NULL,
  updated integer NOT NULL,
  skipped integer NOT NULL,
  record_id uuid,
  created_at timestamptz NOT NULL
);

CREATE TABLE documents (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  company_id uuid REFERENCES companies,
  folder text NOT NULL,
  title text NOT NULL,
  kind text,
  review_on date,
  versions jsonb NOT NULL,
  archived_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON documents (org_id);
CREATE INDEX ON documents (company_id);

CREATE INDEX ON files (created_at) WHERE width IS NULL AND uploader_id IS NOT NULL;
