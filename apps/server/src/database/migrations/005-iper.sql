CREATE TABLE iper_matrices (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL REFERENCES companies,
  site_id uuid,
  name text NOT NULL,
  scale text NOT NULL,
  review_on date,
  version integer NOT NULL,
  revision integer NOT NULL,
  order_revision integer NOT NULL,
  row_order jsonb NOT NULL,
  counts jsonb NOT NULL,
  updated_at timestamptz NOT NULL,
  archived_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON iper_matrices (company_id);

CREATE TABLE iper_rows (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  matrix_id uuid NOT NULL REFERENCES iper_matrices,
  risk jsonb NOT NULL,
  edited_at timestamptz NOT NULL,
  moved_at timestamptz,
  removed boolean NOT NULL,
  revision integer NOT NULL
);
CREATE INDEX ON iper_rows (matrix_id, revision);
CREATE INDEX ON iper_rows (org_id, edited_at);

CREATE TABLE iper_versions (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL,
  matrix_id uuid NOT NULL REFERENCES iper_matrices,
  site_id uuid,
  name text NOT NULL,
  scale text NOT NULL,
  version integer NOT NULL,
  reason text NOT NULL,
  rows jsonb NOT NULL,
  published_by uuid NOT NULL,
  published_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL,
  UNIQUE (matrix_id, version)
);
CREATE TRIGGER published BEFORE UPDATE OR DELETE ON iper_versions FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();
