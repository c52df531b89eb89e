CREATE FUNCTION fold(text) RETURNS text LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN lower(regexp_replace(normalize($1, NFD), '[\u0300-\u036f]', '', 'g'));

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% on % is not allowed: its rows are permanent', TG_OP, TG_TABLE_NAME;
END
$$;

CREATE TABLE organizations (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE TABLE credentials (
  id uuid PRIMARY KEY,
  password_hash text NOT NULL
);

CREATE TABLE users (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  auth_uid uuid NOT NULL UNIQUE REFERENCES credentials,
  name text NOT NULL,
  email text NOT NULL UNIQUE,
  rut text,
  role text NOT NULL,
  active boolean NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON users (org_id);

CREATE TABLE sign_ins (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  expires_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON sign_ins (user_id);

CREATE TABLE secret_links (
  token_hash text PRIMARY KEY,
  org_id uuid NOT NULL,
  purpose text NOT NULL,
  target_id uuid NOT NULL,
  expires_at timestamptz NOT NULL,
  spent_at timestamptz
);
CREATE INDEX ON secret_links (target_id);

CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE idempotency_keys (
  user_id uuid NOT NULL,
  key text NOT NULL,
  request_hash text NOT NULL,
  record_id uuid,
  PRIMARY KEY (user_id, key)
);

CREATE TABLE timeline_heads (
  org_id uuid PRIMARY KEY,
  seq integer NOT NULL,
  hash text NOT NULL
);

-- No foreign keys: they would take row locks after the head, which must be a transaction's last lock.
CREATE TABLE timeline_entries (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  seq integer NOT NULL,
  entity_type text NOT NULL,
  entity_id uuid NOT NULL,
  actor_id uuid,
  actor_name text,
  action text NOT NULL,
  data jsonb NOT NULL,
  at timestamptz NOT NULL,
  device_at timestamptz NOT NULL,
  hash text NOT NULL,
  UNIQUE (org_id, seq)
);
CREATE INDEX ON timeline_entries (entity_id, seq);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON timeline_entries
  FOR EACH STATEMENT EXECUTE FUNCTION refuse_change();

CREATE TABLE files (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  uploader_id uuid,
  name text NOT NULL,
  mime text NOT NULL,
  size double precision NOT NULL,
  sha256 text NOT NULL,
  width integer,
  height integer,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON files (org_id);

CREATE TABLE attachments (
  file_key uuid NOT NULL REFERENCES files,
  entity_type text NOT NULL,
  entity_id uuid NOT NULL,
  PRIMARY KEY (file_key, entity_type, entity_id)
);
CREATE INDEX ON attachments (entity_id);

CREATE TABLE companies (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  rut text NOT NULL,
  name text NOT NULL,
  industry text NOT NULL,
  worker_count integer NOT NULL,
  logo_key uuid,
  created_at timestamptz NOT NULL,
  UNIQUE (org_id, rut)
);

CREATE TABLE sites (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL REFERENCES companies,
  name text NOT NULL,
  region text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE UNIQUE INDEX ON sites (company_id, fold(name));

CREATE TABLE checklist_templates (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL REFERENCES organizations,
  type text NOT NULL,
  name text NOT NULL,
  items jsonb NOT NULL,
  archived_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON checklist_templates (org_id);

CREATE TABLE folio_counters (
  company_id uuid NOT NULL REFERENCES companies,
  prefix text NOT NULL,
  last integer NOT NULL,
  PRIMARY KEY (company_id, prefix)
);

CREATE TABLE proofs (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL REFERENCES companies,
  kind text NOT NULL,
  record_id uuid NOT NULL UNIQUE,
  version integer NOT NULL,
  previous_id uuid UNIQUE REFERENCES proofs,
  folio text NOT NULL,
  code text NOT NULL UNIQUE,
  content jsonb NOT NULL,
  content_hash text NOT NULL,
  logo_key uuid,
  pdf_key uuid,
  pdf_sha256 text,
  chain_seq integer,
  chain_hash text,
  sealed_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON proofs (company_id);
CREATE TRIGGER sealed_once BEFORE UPDATE OR DELETE ON proofs
  FOR EACH ROW WHEN (OLD.sealed_at IS NOT NULL) EXECUTE FUNCTION refuse_change();

CREATE TABLE signatures (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  proof_id uuid NOT NULL REFERENCES proofs,
  signer_name text NOT NULL,
  signer_rut text NOT NULL,
  signer_email text,
  capacity text NOT NULL,
  signature_key uuid NOT NULL,
  signed_at timestamptz NOT NULL,
  ip text NOT NULL,
  device text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON signatures (proof_id);

CREATE TABLE audits (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL REFERENCES companies,
  site_id uuid NOT NULL REFERENCES sites,
  template_id uuid NOT NULL,
  type text NOT NULL,
  title text NOT NULL,
  subject text NOT NULL,
  state text NOT NULL,
  auditor_id uuid NOT NULL REFERENCES users,
  items jsonb NOT NULL,
  item_count integer NOT NULL,
  answered_count integer NOT NULL,
  fail_count integer NOT NULL,
  compliance_pct double precision,
  started_at timestamptz NOT NULL,
  signed_at timestamptz,
  period_day date,
  version integer NOT NULL,
  root_id uuid NOT NULL,
  previous_id uuid UNIQUE REFERENCES audits,
  superseded_at timestamptz,
  archived_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON audits (company_id, started_at, id);
CREATE INDEX ON audits (company_id, period_day);
CREATE INDEX ON audits (company_id, signed_at);
CREATE INDEX ON audits (company_id) WHERE state <> 'signed';
CREATE INDEX ON audits (site_id);
CREATE INDEX ON audits (auditor_id);

CREATE TABLE audit_answers (
  audit_id uuid NOT NULL REFERENCES audits ON DELETE CASCADE,
  item_id text NOT NULL,
  result text,
  note text NOT NULL,
  photo_keys uuid[] NOT NULL,
  finding jsonb,
  PRIMARY KEY (audit_id, item_id)
);

CREATE TABLE findings (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL REFERENCES companies,
  site_id uuid REFERENCES sites,
  source_type text NOT NULL,
  source_id uuid NOT NULL,
  origin text NOT NULL,
  description text NOT NULL,
  requirement text NOT NULL,
  severity text NOT NULL,
  owner_id uuid NOT NULL REFERENCES users,
  due_date date NOT NULL,
  progress text NOT NULL,
  closed_at timestamptz,
  photo_keys uuid[] NOT NULL,
  evidence_keys uuid[] NOT NULL,
  withdrawn_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON findings (company_id, due_date, id);
CREATE INDEX ON findings (source_id);
CREATE INDEX ON findings (owner_id);
CREATE INDEX ON findings (site_id);
