-- Each worker's latest delivery of each item. The trigger keeps it in step with ppe_deliveries.
CREATE TABLE ppe_in_use (
  worker_id uuid NOT NULL,
  name text NOT NULL,
  company_id uuid NOT NULL,
  delivery_id uuid NOT NULL,
  certified boolean NOT NULL,
  signed boolean NOT NULL,
  due_on date,
  PRIMARY KEY (worker_id, name)
);
CREATE INDEX ON ppe_in_use (company_id, due_on);

CREATE FUNCTION restate_ppe_in_use(wearer uuid) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
  PERFORM FROM workers WHERE id = wearer FOR NO KEY UPDATE;
  DELETE FROM ppe_in_use WHERE worker_id = wearer;
  INSERT INTO ppe_in_use
    SELECT DISTINCT ON (item.name) worker_id, item.name, company_id, id, coalesce(certification, '') <> '', state = 'signed',
      chile_day(delivered_at) + make_interval(months => item."replaceMonths")
    FROM ppe_deliveries, jsonb_to_recordset(items) AS item (name text, certification text, "replaceMonths" integer)
    WHERE worker_id = wearer AND superseded_at IS NULL
    ORDER BY item.name, delivered_at DESC, version;
END
$$;

CREATE FUNCTION follow_ppe_delivery() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  PERFORM restate_ppe_in_use(coalesce(NEW.worker_id, OLD.worker_id));
  RETURN NULL;
END
$$;
CREATE TRIGGER followed AFTER INSERT OR UPDATE OR DELETE ON ppe_deliveries
  FOR EACH ROW EXECUTE FUNCTION follow_ppe_delivery();

SELECT restate_ppe_in_use(worker_id) FROM ppe_deliveries GROUP BY worker_id;
