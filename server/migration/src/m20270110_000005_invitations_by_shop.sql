CREATE INDEX ON invitation_shop (shop_id);
