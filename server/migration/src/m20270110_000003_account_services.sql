-- Photo files that no row refers to. A job deletes each file once delete_after has passed.
CREATE TABLE unused_photo (
    photo_name   text PRIMARY KEY,
    delete_after timestamptz NOT NULL
);

-- A trigger keeps unused_photo, so that cascaded deletes and operator commands are covered too.
CREATE FUNCTION track_unused_photos() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD.photo_name IS NOT NULL THEN
        INSERT INTO unused_photo VALUES (OLD.photo_name, 'epoch');
    END IF;
    DELETE FROM unused_photo WHERE photo_name = NEW.photo_name;
    RETURN NULL;
END
$$;
CREATE TRIGGER track_unused_photos AFTER UPDATE OF photo_name OR DELETE ON account
    FOR EACH ROW EXECUTE FUNCTION track_unused_photos();
CREATE TRIGGER track_unused_photos AFTER UPDATE OF photo_name OR DELETE ON shop
    FOR EACH ROW EXECUTE FUNCTION track_unused_photos();
CREATE TRIGGER track_unused_photos AFTER INSERT OR UPDATE OF photo_name OR DELETE ON member_photo
    FOR EACH ROW EXECUTE FUNCTION track_unused_photos();

-- A request says what to send. Its token or code is generated at send time, so none is stored here.
CREATE TABLE mail_delivery (
    id              bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    request         jsonb       NOT NULL,
    attempt_count   integer     NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    created_at      timestamptz NOT NULL
);
CREATE INDEX ON mail_delivery (next_attempt_at);

CREATE TABLE password_reset_token (
    token_hash text PRIMARY KEY,
    account_id uuid        NOT NULL REFERENCES account ON DELETE CASCADE,
    expires_at timestamptz NOT NULL,
    is_used    boolean     NOT NULL
);
CREATE INDEX ON password_reset_token (account_id);

CREATE TABLE invitation (
    id         uuid PRIMARY KEY,
    inviter_id uuid        NOT NULL REFERENCES account ON DELETE CASCADE,
    email      text        NOT NULL,
    code_hash  text UNIQUE,
    expires_at timestamptz NOT NULL
);
CREATE INDEX ON invitation (inviter_id);
CREATE INDEX ON invitation (email);

-- The key to shop_access removes a shop from an invitation when the inviter stops owning it.
CREATE TABLE invitation_shop (
    invitation_id uuid NOT NULL REFERENCES invitation ON DELETE CASCADE,
    shop_id       uuid NOT NULL,
    inviter_id    uuid NOT NULL,
    PRIMARY KEY (invitation_id, shop_id),
    FOREIGN KEY (inviter_id, shop_id) REFERENCES shop_access ON DELETE CASCADE
);
CREATE INDEX ON invitation_shop (inviter_id, shop_id);

-- The last outage of each shop that raised an alert, identified by the sync that preceded it.
CREATE TABLE reported_outage (
    shop_id      uuid PRIMARY KEY REFERENCES shop ON DELETE CASCADE,
    last_sync_at timestamptz NOT NULL
);

-- One row: since when some instance has been running with its database, without interruption.
CREATE TABLE service_uptime (
    id         boolean PRIMARY KEY DEFAULT true CHECK (id),
    started_at timestamptz NOT NULL,
    checked_at timestamptz NOT NULL
);
