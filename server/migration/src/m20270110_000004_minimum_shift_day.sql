ALTER TABLE shop ADD COLUMN minimum_shift_day jsonb;
