CREATE FUNCTION reject_history_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
	RAISE EXCEPTION '% is append-only: % is not allowed', TG_TABLE_NAME, TG_OP;
END
$$;--> statement-breakpoint
CREATE TRIGGER journal_entries_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON journal_entries
	FOR EACH STATEMENT EXECUTE FUNCTION reject_history_change();--> statement-breakpoint
CREATE TRIGGER postings_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON postings
	FOR EACH STATEMENT EXECUTE FUNCTION reject_history_change();--> statement-breakpoint
CREATE TRIGGER staff_decisions_append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON staff_decisions
	FOR EACH STATEMENT EXECUTE FUNCTION reject_history_change();
