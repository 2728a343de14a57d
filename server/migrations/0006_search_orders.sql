CREATE TABLE search_orders (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    -- Creation order, which two equal timestamps would leave open.
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    name text NOT NULL CHECK (name <> ''),
    category category NOT NULL,
    filters jsonb NOT NULL,
    area jsonb,
    q text,
    radar boolean NOT NULL,
    last_seen_ids text[] NOT NULL,

    -- The outcome of the last run, which holds until the catalogue leaves last_run_revision.
    last_run_at timestamptz NOT NULL,
    last_run_revision bigint NOT NULL,
    total_count integer NOT NULL,
    new_ids text[] NOT NULL DEFAULT '{}',

    -- Never cleared, so that a listing that leaves the results and returns pushes only once.
    pushed_ids text[] NOT NULL DEFAULT '{}',
    push_due_at timestamptz CHECK (radar OR push_due_at IS NULL)
);
CREATE INDEX ON search_orders (user_id);
CREATE INDEX ON search_orders (push_due_at) WHERE push_due_at IS NOT NULL;

-- The process that inserts the row sends the order's one push of that day in Europe/Berlin.
CREATE TABLE push_claims (
    order_id uuid NOT NULL REFERENCES search_orders ON DELETE CASCADE,
    push_date date NOT NULL,
    PRIMARY KEY (order_id, push_date)
);

-- One row per push and device, deleted as soon as the push sender has accepted it.
CREATE TABLE push_outbox (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    order_id uuid NOT NULL REFERENCES search_orders ON DELETE CASCADE,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    new_count integer NOT NULL CHECK (new_count > 0),
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    UNIQUE (order_id, session_id)
);
CREATE INDEX ON push_outbox (session_id);
CREATE INDEX ON push_outbox (next_attempt_at);
