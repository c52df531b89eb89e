ALTER TABLE sites ADD COLUMN archived_at timestamptz;
