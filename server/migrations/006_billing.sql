-- What each store last said of a purchase. The primary key ties it to one account.
CREATE TABLE subscriptions (
  store text NOT NULL CHECK (store IN ('apple', 'google')),
  purchase_id text NOT NULL,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  plan text NOT NULL CHECK (plan IN ('monthly', 'yearly')),
  -- Null while it is pending, on hold, expired or refunded.
  entitled_until timestamptz,
  trial boolean NOT NULL,
  renews boolean NOT NULL,
  -- Google gives a changed subscription a new id, and the old one can go on looking valid.
  replaces text,
  checked_at timestamptz NOT NULL,
  PRIMARY KEY (store, purchase_id)
);

CREATE INDEX ON subscriptions (user_id);
CREATE INDEX ON subscriptions (store, replaces) WHERE replaces IS NOT NULL;
