CREATE TABLE alerts (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL REFERENCES companies,
  site_id uuid,
  kind text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  target_roles jsonb NOT NULL,
  photo_keys uuid[] NOT NULL,
  state text NOT NULL,
  created_by uuid NOT NULL,
  finding_id uuid,
  accident_id uuid,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON alerts (company_id, created_at, id);
CREATE INDEX ON alerts (company_id) WHERE state <> 'resolved';

CREATE TABLE alert_notices (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  alert_id uuid NOT NULL REFERENCES alerts,
  user_id uuid NOT NULL,
  repeat boolean NOT NULL,
  muted boolean NOT NULL,
  confirmed_by uuid[] NOT NULL,
  received_at timestamptz,
  mailed_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (alert_id, user_id, repeat)
);
CREATE INDEX ON alert_notices (user_id, created_at);

CREATE FUNCTION announce_sign_out() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM pg_notify('live', json_build_object('type', 'signed_out', 'orgId', OLD.org_id)::text);
  RETURN NULL;
END
$$;
CREATE TRIGGER announced AFTER DELETE ON sign_ins FOR EACH ROW EXECUTE FUNCTION announce_sign_out();

CREATE TABLE accidents (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  company_id uuid NOT NULL REFERENCES companies,
  site_id uuid,
  worker_id uuid REFERENCES workers,
  alert_id uuid,
  kind text NOT NULL,
  occurred_at timestamptz NOT NULL,
  learned_at timestamptz,
  description text NOT NULL,
  photo_keys uuid[] NOT NULL,
  criteria jsonb NOT NULL,
  fatal boolean NOT NULL,
  steps jsonb NOT NULL,
  diat_folio text NOT NULL,
  lost_days integer NOT NULL,
  charged_days integer NOT NULL,
  state text NOT NULL,
  version integer NOT NULL,
  archived_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON accidents (company_id, occurred_at, id);
CREATE INDEX ON accidents (worker_id);

CREATE FUNCTION chile_day(timestamptz) RETURNS date LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN ($1 AT TIME ZONE 'America/Santiago')::date;

CREATE TABLE cause_nodes (
  id uuid PRIMARY KEY,
  org_id uuid NOT NULL,
  accident_id uuid NOT NULL REFERENCES accidents ON DELETE CASCADE,
  parent_id uuid,
  other_effect_ids uuid[] NOT NULL,
  text text NOT NULL,
  kind text NOT NULL,
  permanent boolean NOT NULL,
  label text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX ON cause_nodes (accident_id);

CREATE TABLE witness_statements (
  LIKE signable_columns INCLUDING ALL,
  accident_id uuid NOT NULL REFERENCES accidents,
  about text NOT NULL,
  worker_id uuid,
  name text NOT NULL,
  email text,
  phone text,
  text text NOT NULL
);
CREATE INDEX ON witness_statements (accident_id);

ALTER TABLE findings ADD cause_node_id uuid;
