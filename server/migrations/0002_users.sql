CREATE TYPE locale AS ENUM ('de', 'en');
CREATE TYPE push_platform AS ENUM ('ios', 'android');

-- Every table that refers to a user does so with ON DELETE CASCADE: account deletion relies on it.
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    email text NOT NULL UNIQUE CHECK (email = lower(email)),
    password_hash text NOT NULL,
    company text CHECK (company <> ''),
    role text CHECK (role <> ''),
    locale locale NOT NULL DEFAULT 'de',
    created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE push_tokens (
    token text PRIMARY KEY,
    session_id uuid NOT NULL UNIQUE REFERENCES sessions ON DELETE CASCADE,
    platform push_platform NOT NULL
);

CREATE TABLE failed_sign_ins (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    failed_at timestamptz NOT NULL
);
CREATE INDEX ON failed_sign_ins (user_id);

-- A consumed row stays, because it still counts towards the hourly limit of reset mails.
CREATE TABLE password_resets (
    token_hash bytea PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    requested_at timestamptz NOT NULL,
    is_consumed boolean NOT NULL DEFAULT false
);
CREATE INDEX ON password_resets (user_id);

CREATE TABLE provider_profiles (
    user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
    industries industry[] NOT NULL,
    services service[] NOT NULL,
    processes process[] NOT NULL
);
