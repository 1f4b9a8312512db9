CREATE TABLE media (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id uuid NOT NULL,
  purpose text NOT NULL CHECK (purpose IN ('avatar', 'progress')),
  type text NOT NULL CHECK (type LIKE 'image/%'),
  content bytea NOT NULL,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- The record decides which photo is current, so it also decides when the last one can go.
CREATE FUNCTION delete_replaced_avatar() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM media
  WHERE user_id = OLD.user_id AND id = OLD.media_id AND id IS DISTINCT FROM NEW.media_id;
  RETURN NULL;
END $$;

CREATE TRIGGER replaced AFTER UPDATE OR DELETE ON records.avatar
FOR EACH ROW EXECUTE FUNCTION delete_replaced_avatar();
