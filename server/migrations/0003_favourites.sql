-- A deleted favourite stays as a tombstone, so that a stale offline add cannot restore it.
CREATE TABLE favourites (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    listing_id text NOT NULL REFERENCES listings ON DELETE CASCADE,
    changed_at timestamptz NOT NULL,
    is_deleted boolean NOT NULL,
    UNIQUE (user_id, listing_id)
);
