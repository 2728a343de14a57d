-- The default serves a replica of the previous release, which keeps running during an upgrade.
ALTER TABLE mail_outbox ADD COLUMN expires_at timestamptz NOT NULL DEFAULT now() + interval '3 days';
UPDATE mail_outbox SET expires_at = created_at + interval '3 days';
