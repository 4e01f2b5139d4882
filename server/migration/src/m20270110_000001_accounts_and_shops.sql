CREATE TABLE account (
    id            uuid PRIMARY KEY,
    email         text        NOT NULL UNIQUE,
    display_name  text        NOT NULL,
    password_hash text        NOT NULL,
    language      text        NOT NULL,
    photo_name    text,
    created_at    timestamptz NOT NULL
);

CREATE TABLE session (
    id           uuid PRIMARY KEY,
    account_id   uuid        NOT NULL REFERENCES account ON DELETE CASCADE,
    last_seen_at timestamptz NOT NULL
);
CREATE INDEX ON session (account_id);

CREATE TABLE shop (
    id                   uuid PRIMARY KEY,
    name                 text        NOT NULL,
    timezone             text        NOT NULL,
    shift_day_start_time time        NOT NULL DEFAULT '04:00',
    reporting_enabled    boolean     NOT NULL,
    photo_name           text,
    agent_key_hash       text        NOT NULL UNIQUE,
    next_sequence        bigint      NOT NULL DEFAULT 1,
    last_batch           jsonb,
    last_sync_at         timestamptz,
    clock_offset_seconds bigint      NOT NULL DEFAULT 0,
    pending_change_count bigint      NOT NULL DEFAULT 0,
    version              bigint      NOT NULL DEFAULT 0,
    topic_versions       jsonb       NOT NULL DEFAULT '{}',
    floor_totals         jsonb       NOT NULL DEFAULT '{}',
    created_at           timestamptz NOT NULL
) WITH (fillfactor = 50);

CREATE TABLE shop_access (
    account_id uuid        NOT NULL REFERENCES account ON DELETE CASCADE,
    shop_id    uuid        NOT NULL REFERENCES shop ON DELETE CASCADE,
    role       text        NOT NULL CHECK (role IN ('owner', 'manager')),
    granted_by uuid REFERENCES account ON DELETE SET NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (account_id, shop_id)
);
CREATE INDEX ON shop_access (shop_id);
CREATE INDEX ON shop_access (granted_by);

-- One row for each shop, so a new code voids the last.
CREATE TABLE pairing_code (
    shop_id    uuid PRIMARY KEY REFERENCES shop ON DELETE CASCADE,
    code       text        NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    used_by    uuid REFERENCES account ON DELETE CASCADE
);

-- Every instance re-checks the account's sockets on this notification. A trigger sends it, so
-- that cascaded deletes and operator commands are covered too.
CREATE FUNCTION notify_account_sockets() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    PERFORM pg_notify(TG_ARGV[0], coalesce(NEW.account_id, OLD.account_id)::text);
    RETURN NULL;
END
$$;
CREATE TRIGGER notify_access_change AFTER INSERT OR UPDATE OF role OR DELETE ON shop_access
    FOR EACH ROW EXECUTE FUNCTION notify_account_sockets('access_change');
CREATE TRIGGER notify_session_end AFTER DELETE ON session
    FOR EACH ROW EXECUTE FUNCTION notify_account_sockets('session_end');

CREATE TABLE device_token (
    token      text PRIMARY KEY,
    session_id uuid        NOT NULL UNIQUE REFERENCES session ON DELETE CASCADE,
    platform   text        NOT NULL CHECK (platform IN ('ios', 'android')),
    language   text        NOT NULL,
    updated_at timestamptz NOT NULL
);

CREATE TABLE notification_preference (
    account_id        uuid    NOT NULL,
    shop_id           uuid    NOT NULL,
    notification_type text    NOT NULL,
    enabled           boolean NOT NULL,
    PRIMARY KEY (account_id, shop_id, notification_type),
    FOREIGN KEY (account_id, shop_id) REFERENCES shop_access ON DELETE CASCADE
);

-- A delivery names the session and not its token. Ingest writes these rows, so they have no
-- foreign key that a concurrent sign-out could violate: the sender re-checks session and access.
CREATE TABLE push_delivery (
    id                bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    session_id        uuid        NOT NULL,
    shop_id           uuid        NOT NULL REFERENCES shop ON DELETE CASCADE,
    notification_type text        NOT NULL,
    target_ref        text        NOT NULL,
    attempt_count     integer     NOT NULL DEFAULT 0,
    next_attempt_at   timestamptz NOT NULL,
    created_at        timestamptz NOT NULL
);
CREATE INDEX ON push_delivery (next_attempt_at);
