-- The sum of one calendar month's daily_item_report rows, in the same format. Stale while
-- invoices_version is lower than the sum of theirs, which grows when any one of them is rebuilt.
CREATE TABLE monthly_item_report (
    shop_id          uuid   NOT NULL REFERENCES shop ON DELETE CASCADE,
    first_day        date   NOT NULL,
    invoices_version bigint NOT NULL,
    items            json   NOT NULL,
    PRIMARY KEY (shop_id, first_day)
);
