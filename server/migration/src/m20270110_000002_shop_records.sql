-- Ingest writes these tables. Ids are the shop software's, unique within one shop.

CREATE TABLE dining_table (
    shop_id    uuid             NOT NULL REFERENCES shop ON DELETE CASCADE,
    id         text COLLATE "C" NOT NULL,
    area       text             NOT NULL,
    name       text             NOT NULL,
    state      text             NOT NULL,
    session_id text COLLATE "C",
    PRIMARY KEY (shop_id, id)
) WITH (fillfactor = 50);

CREATE TABLE table_session (
    shop_id     uuid             NOT NULL REFERENCES shop ON DELETE CASCADE,
    id          text COLLATE "C" NOT NULL,
    table_id    text COLLATE "C" NOT NULL,
    table_area  text             NOT NULL,
    table_name  text             NOT NULL,
    staff_name  text             NOT NULL,
    guest_count integer          NOT NULL,
    opened_at   timestamptz      NOT NULL,
    closed_at   timestamptz,
    hourly_rate bigint           NOT NULL,
    lines       jsonb            NOT NULL,
    item_total  bigint           NOT NULL,
    PRIMARY KEY (shop_id, id)
);

CREATE TABLE invoice (
    shop_id              uuid             NOT NULL REFERENCES shop ON DELETE CASCADE,
    id                   text COLLATE "C" NOT NULL,
    revision             bigint           NOT NULL,
    number               text             NOT NULL,
    session_id           text COLLATE "C",
    created_at           timestamptz      NOT NULL,
    updated_at           timestamptz,
    shift_day            date             NOT NULL,
    shift_hour           integer          NOT NULL,
    status               text             NOT NULL,
    sent_status          text             NOT NULL,
    seller_name          text             NOT NULL,
    staff_name           text             NOT NULL,
    note                 text,
    total                bigint           NOT NULL,
    time_charge          bigint           NOT NULL,
    lines                jsonb            NOT NULL,
    payments             jsonb            NOT NULL,
    has_payment_mismatch boolean          NOT NULL,
    PRIMARY KEY (shop_id, id)
) WITH (autovacuum_vacuum_insert_scale_factor = 0.01);
-- The predicate is always true. It keeps the planner from using this index for a lookup by id,
-- which it otherwise does until the table has statistics. With the included columns and frequent
-- vacuums, the comparison with last week reads only the index.
CREATE INDEX ON invoice (shop_id, shift_day, created_at, id) INCLUDE (total, shift_hour, status)
    WHERE shift_day IS NOT NULL;
CREATE INDEX ON invoice (shop_id, shift_day, created_at, id) WHERE has_payment_mismatch;
CREATE INDEX ON invoice (shop_id, session_id) WHERE session_id IS NOT NULL;

CREATE TABLE invoice_revision (
    shop_id          uuid             NOT NULL REFERENCES shop ON DELETE CASCADE,
    invoice_id       text COLLATE "C" NOT NULL,
    revision         bigint           NOT NULL,
    activity_type    text             NOT NULL,
    staff_name       text             NOT NULL,
    note             text,
    occurred_at      timestamptz      NOT NULL,
    has_sent_time    boolean          NOT NULL,
    previous_revenue bigint,
    previous_content jsonb,
    content          jsonb            NOT NULL,
    PRIMARY KEY (shop_id, invoice_id, revision)
);

CREATE TABLE activity (
    shop_id       uuid             NOT NULL REFERENCES shop ON DELETE CASCADE,
    id            text COLLATE "C" NOT NULL,
    activity_type text             NOT NULL,
    staff_name    text COLLATE "C" NOT NULL,
    target_ref    text COLLATE "C" NOT NULL,
    amount        bigint,
    note          text             NOT NULL,
    occurred_at   timestamptz      NOT NULL,
    received_at   timestamptz      NOT NULL,
    shift_day     date             NOT NULL,
    shift         jsonb,
    PRIMARY KEY (shop_id, id)
);
-- The predicate is always true, and only queries without a type or staff filter state it. For a
-- rare type or name, the planner would otherwise scan the whole feed through this index.
CREATE INDEX ON activity (shop_id, occurred_at, id) WHERE id <> '';
CREATE INDEX ON activity (shop_id, activity_type, occurred_at, id);
CREATE INDEX ON activity (shop_id, staff_name, occurred_at, id);

CREATE TABLE inventory_item (
    shop_id       uuid             NOT NULL REFERENCES shop ON DELETE CASCADE,
    id            text COLLATE "C" NOT NULL,
    name          text             NOT NULL,
    unit          text             NOT NULL,
    on_hand       numeric          NOT NULL,
    min_level     numeric          NOT NULL,
    is_low        boolean          NOT NULL,
    low_alert_day date,
    updated_at    timestamptz      NOT NULL,
    PRIMARY KEY (shop_id, id)
);
CREATE INDEX ON inventory_item (shop_id) WHERE is_low;

CREATE TABLE member (
    shop_id       uuid             NOT NULL REFERENCES shop ON DELETE CASCADE,
    id            text COLLATE "C" NOT NULL,
    name          text             NOT NULL,
    search_name   text COLLATE "C" NOT NULL,
    visits        bigint           NOT NULL,
    spent         bigint           NOT NULL,
    points        bigint           NOT NULL,
    last_visit_at timestamptz,
    PRIMARY KEY (shop_id, id)
);
CREATE INDEX ON member (shop_id, spent, id);
CREATE INDEX ON member (shop_id, points, id);

CREATE TABLE member_photo (
    shop_id    uuid             NOT NULL,
    member_id  text COLLATE "C" NOT NULL,
    photo_name text             NOT NULL UNIQUE,
    PRIMARY KEY (shop_id, member_id),
    FOREIGN KEY (shop_id, member_id) REFERENCES member ON DELETE CASCADE
);

-- No foreign key to member or invoice: shop software may send these records in any order.
CREATE TABLE member_transaction (
    shop_id      uuid             NOT NULL REFERENCES shop ON DELETE CASCADE,
    id           text COLLATE "C" NOT NULL,
    member_id    text COLLATE "C" NOT NULL,
    invoice_id   text COLLATE "C",
    amount       bigint           NOT NULL,
    points_delta bigint           NOT NULL,
    at           timestamptz      NOT NULL,
    PRIMARY KEY (shop_id, id)
);
CREATE INDEX ON member_transaction (shop_id, member_id, at, id);

CREATE TABLE rejected_change (
    shop_id     uuid             NOT NULL REFERENCES shop ON DELETE CASCADE,
    id          text COLLATE "C" NOT NULL,
    code        text             NOT NULL,
    message     text             NOT NULL,
    payload     text             NOT NULL,
    rejected_at timestamptz      NOT NULL,
    PRIMARY KEY (shop_id, id)
);

CREATE TABLE daily_report (
    shop_id              uuid   NOT NULL REFERENCES shop ON DELETE CASCADE,
    day                  date   NOT NULL,
    revenue              bigint NOT NULL,
    invoice_count        bigint NOT NULL,
    cash_amount          bigint NOT NULL,
    card_amount          bigint NOT NULL,
    transfer_amount      bigint NOT NULL,
    e_wallet_amount      bigint NOT NULL,
    other_amount         bigint NOT NULL,
    mismatch_count       bigint NOT NULL,
    revenue_by_hour      jsonb  NOT NULL,
    cancelled_amount     bigint NOT NULL,
    item_cancel_count    bigint NOT NULL,
    invoice_edit_count   bigint NOT NULL,
    invoice_delete_count bigint NOT NULL,
    invoices_version     bigint NOT NULL,
    PRIMARY KEY (shop_id, day)
) WITH (fillfactor = 85);

-- Every item sold on one day. Stale while invoices_version is lower than that of the day's
-- daily_report row. A year is read at once, so items is uncompressed json, which needs no decoding.
CREATE TABLE daily_item_report (
    shop_id          uuid   NOT NULL REFERENCES shop ON DELETE CASCADE,
    day              date   NOT NULL,
    invoices_version bigint NOT NULL,
    items            json   NOT NULL,
    PRIMARY KEY (shop_id, day)
) WITH (toast_tuple_target = 8160);

-- The report job claims a shop through this row, so that it never locks one that ingest writes.
CREATE TABLE report_progress (
    shop_id          uuid PRIMARY KEY REFERENCES shop ON DELETE CASCADE,
    invoices_version bigint NOT NULL DEFAULT 0
);
