CREATE TABLE "rate_limits" (
	"key" varchar(255) PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "idempotency_keys" (
	"user_id" uuid NOT NULL,
	"key" text NOT NULL,
	"request_hash" text NOT NULL,
	"outcome" json NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "idempotency_keys_user_id_key_pk" PRIMARY KEY("user_id","key")
);
--> statement-breakpoint
CREATE TABLE "journal_entries" (
	"user_id" uuid NOT NULL,
	"entry_key" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "journal_entries_user_id_entry_key_pk" PRIMARY KEY("user_id","entry_key")
);
--> statement-breakpoint
CREATE TABLE "ledger_accounts" (
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"balance_cents" bigint NOT NULL,
	CONSTRAINT "ledger_accounts_user_id_name_pk" PRIMARY KEY("user_id","name"),
	CONSTRAINT "ledger_accounts_safe_integer" CHECK (abs("ledger_accounts"."balance_cents") <= 9007199254740991)
);
--> statement-breakpoint
CREATE TABLE "postings" (
	"user_id" uuid NOT NULL,
	"entry_key" text NOT NULL,
	"posting_index" smallint NOT NULL,
	"source" text NOT NULL,
	"destination" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	CONSTRAINT "postings_user_id_entry_key_posting_index_pk" PRIMARY KEY("user_id","entry_key","posting_index"),
	CONSTRAINT "postings_positive_amount" CHECK ("postings"."amount_cents" between 1 and 9007199254740991),
	CONSTRAINT "postings_distinct_accounts" CHECK ("postings"."source" <> "postings"."destination")
);
--> statement-breakpoint
CREATE TABLE "accounts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"name" text NOT NULL,
	"institution" text NOT NULL,
	"last4" text NOT NULL,
	"status" text NOT NULL,
	"provider_ref" text,
	"synced_balance_cents" bigint DEFAULT 0 NOT NULL,
	"synced_available_cents" bigint DEFAULT 0 NOT NULL,
	"last_synced_at" timestamp (3) with time zone,
	"sync_cursor" text,
	"next_sync_at" timestamp (3) with time zone,
	"needs_reconnect" boolean DEFAULT false NOT NULL,
	"next_settlement_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transactions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"account_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"type" text NOT NULL,
	"description" text NOT NULL,
	"detail" text,
	"status" text NOT NULL,
	"failure_reason" text,
	"target" jsonb,
	"occurred_at" timestamp (3) with time zone NOT NULL,
	"posted_at" timestamp (3) with time zone,
	"external_id" text,
	"search_text" text GENERATED ALWAYS AS (lower(regexp_replace(normalize(description || ' ' || coalesce(detail, '') || ' ' || round(abs(amount_cents) / 100.0, 2)::text, nfkd), '[\u0300-\u036f\u2019''$,]', '', 'g'))) STORED
);
--> statement-breakpoint
CREATE TABLE "bill_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"payee_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"goal_id" uuid,
	"goal_cents" bigint DEFAULT 0 NOT NULL,
	"send_on" date NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	"confirmation_number" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "biller_directory_state" (
	"id" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"next_refresh_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "billers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"provider_ref" text NOT NULL,
	"name" text NOT NULL,
	"search_name" text NOT NULL,
	"category" text NOT NULL,
	"region" text,
	"is_listed" boolean DEFAULT true NOT NULL,
	CONSTRAINT "billers_providerRef_unique" UNIQUE("provider_ref")
);
--> statement-breakpoint
CREATE TABLE "payees" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"biller_id" uuid NOT NULL,
	"encrypted_account" text NOT NULL,
	"account_hash" text NOT NULL,
	"masked_account" text NOT NULL,
	"nickname" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "charges" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"invoice_id" uuid,
	"plan_id" uuid,
	"description" text,
	"amount_cents" bigint NOT NULL,
	"currency" text NOT NULL,
	"method" text NOT NULL,
	"token" text NOT NULL,
	"brand" text,
	"last4" text,
	"provider_ref" text,
	"status" text NOT NULL,
	"failure_reason" text,
	"settlement_rate" numeric,
	"gross_usd_cents" bigint,
	"fee_cents" bigint,
	"net_cents" bigint,
	"guarantee_fee_cents" bigint DEFAULT 0 NOT NULL,
	"repaid_cents" bigint DEFAULT 0 NOT NULL,
	"refunded_cents" bigint DEFAULT 0 NOT NULL,
	"consent_text" text,
	"receipt_action" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"settled_at" timestamp (3) with time zone,
	"returned_at" timestamp (3) with time zone,
	CONSTRAINT "charges_refund_bound" CHECK ("charges"."refunded_cents" between 0 and "charges"."amount_cents")
);
--> statement-breakpoint
CREATE TABLE "merchant_accounts" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"provider_ref" text NOT NULL,
	"statement_descriptor" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "payment_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"token" text NOT NULL,
	"amount_cents" bigint,
	"interval" text,
	"description" text,
	"charge_id" uuid,
	"created_at" timestamp (3) with time zone NOT NULL,
	"emailed_at" timestamp (3) with time zone,
	"expires_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	"cancelled_at" timestamp (3) with time zone,
	CONSTRAINT "payment_requests_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "refunds" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"charge_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"usd_cents" bigint NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "saved_methods" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"method" text NOT NULL,
	"token" text NOT NULL,
	"brand" text NOT NULL,
	"last4" text NOT NULL,
	"consent_text" text NOT NULL,
	"consented_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "clients" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"email" text NOT NULL,
	"country" text NOT NULL,
	"address" text,
	"vault_customer_ref" text,
	"search_text" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"removed_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "disputes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"charge_id" uuid NOT NULL,
	"provider_ref" text NOT NULL,
	"reason" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"fee_cents" bigint NOT NULL,
	"charge_amount_cents" bigint NOT NULL,
	"status" text NOT NULL,
	"respond_by" timestamp (3) with time zone NOT NULL,
	"statement" text DEFAULT '' NOT NULL,
	"response" text,
	"responded_by" text,
	"responded_at" timestamp (3) with time zone,
	"next_action_at" timestamp (3) with time zone,
	"decided_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "disputes_providerRef_unique" UNIQUE("provider_ref")
);
--> statement-breakpoint
CREATE TABLE "evidence_files" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"dispute_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"file_name" text NOT NULL,
	"content_type" text NOT NULL,
	"size_bytes" integer,
	"content" "bytea",
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "formations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"entity_type" text,
	"state" text,
	"name" text DEFAULT '' NOT NULL,
	"members" jsonb DEFAULT '[]'::jsonb NOT NULL,
	"registered_agent" jsonb,
	"step" text DEFAULT 'entity' NOT NULL,
	"status" text DEFAULT 'draft' NOT NULL,
	"submission_id" uuid,
	"submitted_at" timestamp (3) with time zone,
	"approved_at" timestamp (3) with time zone,
	"filed_at" timestamp (3) with time zone,
	"filing_ref" text,
	"file_number" text,
	"rejected_at" timestamp (3) with time zone,
	"rejection_reason" text,
	"ein_status" text DEFAULT 'none' NOT NULL,
	"ein" text,
	"ein_requested_at" timestamp (3) with time zone,
	"ein_issued_at" timestamp (3) with time zone,
	"ein_failure_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "formations_submissionId_unique" UNIQUE("submission_id")
);
--> statement-breakpoint
CREATE TABLE "goal_movements" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"goal_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"reason" text NOT NULL,
	"detail" text NOT NULL,
	"income_entry_key" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "goals" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"name" text NOT NULL,
	"target_cents" bigint,
	"rule_type" text NOT NULL,
	"rule_percent" integer,
	"rule_monthly_cents" bigint,
	"active" boolean DEFAULT true NOT NULL,
	"is_tax_goal" boolean DEFAULT false NOT NULL,
	"next_sweep_on" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "invoice_payments" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"method" text NOT NULL,
	"charge_id" uuid,
	"amount_cents" bigint NOT NULL,
	"reduced_cents" bigint DEFAULT 0 NOT NULL,
	"repaid_invoice_cents" bigint NOT NULL,
	"repaid_cents" bigint NOT NULL,
	"guarantee_fee_cents" bigint NOT NULL,
	"received_on" date NOT NULL,
	"is_on_time" boolean NOT NULL,
	"note" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"reversed_at" timestamp (3) with time zone,
	CONSTRAINT "invoice_payments_chargeId_unique" UNIQUE("charge_id"),
	CONSTRAINT "invoice_payments_reduction_bound" CHECK ("invoice_payments"."reduced_cents" between 0 and "invoice_payments"."amount_cents")
);
--> statement-breakpoint
CREATE TABLE "invoice_events" (
	"id" uuid PRIMARY KEY NOT NULL,
	"invoice_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"detail" text,
	"occurred_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "invoice_series" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"template_invoice_id" uuid NOT NULL,
	"interval" text NOT NULL,
	"anchor_date" date NOT NULL,
	"next_run_date" date
);
--> statement-breakpoint
CREATE TABLE "invoices" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"status" text NOT NULL,
	"items" jsonb NOT NULL,
	"currency" text NOT NULL,
	"subtotal_cents" bigint NOT NULL,
	"discount_cents" bigint NOT NULL,
	"tax_rate_percent" numeric(6, 3) NOT NULL,
	"tax_cents" bigint NOT NULL,
	"total_cents" bigint NOT NULL,
	"total_usd_cents" bigint NOT NULL,
	"due_date" date NOT NULL,
	"overdue_date" date GENERATED ALWAYS AS (due_date + 1) STORED NOT NULL,
	"po_number" text,
	"notes" text,
	"recurring" text NOT NULL,
	"wants_protection" boolean NOT NULL,
	"client_name" text NOT NULL,
	"client_email" text NOT NULL,
	"client_country" text NOT NULL,
	"client_address" text,
	"business_name" text NOT NULL,
	"business_email" text NOT NULL,
	"business_address" jsonb,
	"sequence_number" integer,
	"number" text,
	"pay_token" text,
	"issue_date" date,
	"sent_at" timestamp (3) with time zone,
	"viewed_at" timestamp (3) with time zone,
	"paid_cents" bigint DEFAULT 0 NOT NULL,
	"paid_at" timestamp (3) with time zone,
	"is_payment_processing" boolean DEFAULT false NOT NULL,
	"reminders_enabled" boolean DEFAULT true NOT NULL,
	"next_reminder_date" date,
	"voided_at" timestamp (3) with time zone,
	"replaced_by_id" uuid,
	"series_id" uuid,
	"search_text" text NOT NULL,
	"listed_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "invoices_payToken_unique" UNIQUE("pay_token"),
	CONSTRAINT "invoices_amounts_not_negative" CHECK ("invoices"."total_cents" >= 0 and "invoices"."paid_cents" >= 0)
);
--> statement-breakpoint
CREATE TABLE "bank_link_sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"provider_ref" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "notification_preferences" (
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"email" boolean DEFAULT true NOT NULL,
	"push" boolean DEFAULT true NOT NULL,
	CONSTRAINT "notification_preferences_user_id_kind_pk" PRIMARY KEY("user_id","kind")
);
--> statement-breakpoint
CREATE TABLE "notifications" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"title" text NOT NULL,
	"body" text NOT NULL,
	"target" jsonb,
	"created_at" timestamp (3) with time zone NOT NULL,
	"read_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "push_tokens" (
	"session_id" uuid PRIMARY KEY NOT NULL,
	"token" text NOT NULL,
	"platform" text NOT NULL,
	CONSTRAINT "push_tokens_token_unique" UNIQUE("token")
);
--> statement-breakpoint
CREATE TABLE "plan_runs" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"plan_id" uuid NOT NULL,
	"period_date" date NOT NULL,
	"retry_index" smallint NOT NULL,
	"charge_id" uuid NOT NULL,
	"is_resolved" boolean DEFAULT false NOT NULL,
	"retry_on" date,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "plan_runs_planId_periodDate_retryIndex_unique" UNIQUE("plan_id","period_date","retry_index")
);
--> statement-breakpoint
CREATE TABLE "plans" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"client_id" uuid NOT NULL,
	"amount_cents" bigint NOT NULL,
	"description" text,
	"interval" text NOT NULL,
	"anchor_date" date NOT NULL,
	"next_run_at" date NOT NULL,
	"active" boolean NOT NULL,
	"stop_reason" text,
	"stopped_at" timestamp (3) with time zone,
	"saved_method_id" uuid NOT NULL,
	"cancel_token" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "plans_cancelToken_unique" UNIQUE("cancel_token")
);
--> statement-breakpoint
CREATE TABLE "protections" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"invoice_id" uuid NOT NULL,
	"option" text NOT NULL,
	"state" text NOT NULL,
	"covered_invoice_cents" bigint NOT NULL,
	"covered_cents" bigint NOT NULL,
	"fee_basis_points" integer NOT NULL,
	"fee_cents" bigint NOT NULL,
	"is_fee_collected" boolean DEFAULT false NOT NULL,
	"terms_version" text NOT NULL,
	"guarantee_date" date,
	"funded_cents" bigint DEFAULT 0 NOT NULL,
	"outstanding_invoice_cents" bigint DEFAULT 0 NOT NULL,
	"outstanding_cents" bigint DEFAULT 0 NOT NULL,
	"rejection_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"approved_at" timestamp (3) with time zone,
	"funded_at" timestamp (3) with time zone,
	"written_off_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	CONSTRAINT "protections_outstanding_within_funding" CHECK ("protections"."outstanding_cents" between 0 and "protections"."funded_cents")
);
--> statement-breakpoint
CREATE TABLE "matched_operations" (
	"operation_id" uuid PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "reconciled_statements" (
	"provider" text PRIMARY KEY NOT NULL,
	"last_date" date NOT NULL
);
--> statement-breakpoint
CREATE TABLE "retained_identities" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"legal_name" text,
	"dob" date,
	"address" jsonb,
	"identity_ref" text,
	"deleted_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_decisions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"staff_user_id" uuid NOT NULL,
	"user_id" uuid,
	"action" text NOT NULL,
	"subject_id" text NOT NULL,
	"summary" text,
	"reason" text,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "staff_sessions" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "transfers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"from_account_id" uuid,
	"to_account_id" uuid,
	"from_name" text NOT NULL,
	"to_name" text NOT NULL,
	"amount_cents" bigint NOT NULL,
	"memo" text NOT NULL,
	"scheduled_for" date NOT NULL,
	"earliest_arrival_on" date NOT NULL,
	"latest_arrival_on" date NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	"created_at" timestamp (3) with time zone NOT NULL,
	"completed_at" timestamp (3) with time zone,
	CONSTRAINT "transfers_positive_amount" CHECK ("transfers"."amount_cents" between 1 and 9007199254740991)
);
--> statement-breakpoint
CREATE TABLE "logos" (
	"user_id" uuid PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"device_name" text NOT NULL,
	"generation" integer DEFAULT 0 NOT NULL,
	"rotated_at" timestamp (3) with time zone NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"revoked_at" timestamp (3) with time zone
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"code_hash" text NOT NULL,
	"attempt_count" integer NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"role" text DEFAULT 'owner' NOT NULL,
	"kyc_status" text DEFAULT 'pending' NOT NULL,
	"identity_submitted_at" timestamp (3) with time zone,
	"identity_ref" text,
	"legal_name" text,
	"dob" date,
	"ssn_token" text,
	"address" jsonb,
	"phone" text,
	"business_type" text,
	"business_name" text,
	"time_zone" text DEFAULT 'America/New_York' NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"deleted_at" timestamp (3) with time zone,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "discrepancies" (
	"id" uuid PRIMARY KEY NOT NULL,
	"key" text NOT NULL,
	"kind" text NOT NULL,
	"user_id" uuid,
	"detail" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"resolved_at" timestamp (3) with time zone,
	CONSTRAINT "discrepancies_key_unique" UNIQUE("key")
);
--> statement-breakpoint
CREATE TABLE "provider_events" (
	"provider" text NOT NULL,
	"event_id" text NOT NULL,
	"type" text NOT NULL,
	"ref" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "provider_events_provider_event_id_pk" PRIMARY KEY("provider","event_id")
);
--> statement-breakpoint
CREATE TABLE "provider_operations" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"subject_id" uuid NOT NULL,
	"status" text NOT NULL,
	"hold_cents" bigint NOT NULL,
	"provider_ref" text,
	"attempt_count" integer DEFAULT 0 NOT NULL,
	"next_check_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
ALTER TABLE "idempotency_keys" ADD CONSTRAINT "idempotency_keys_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "journal_entries" ADD CONSTRAINT "journal_entries_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ledger_accounts" ADD CONSTRAINT "ledger_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "postings" ADD CONSTRAINT "postings_entry_fk" FOREIGN KEY ("user_id","entry_key") REFERENCES "public"."journal_entries"("user_id","entry_key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accounts" ADD CONSTRAINT "accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transactions" ADD CONSTRAINT "transactions_account_id_accounts_id_fk" FOREIGN KEY ("account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_payments" ADD CONSTRAINT "bill_payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_payments" ADD CONSTRAINT "bill_payments_payee_id_payees_id_fk" FOREIGN KEY ("payee_id") REFERENCES "public"."payees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bill_payments" ADD CONSTRAINT "bill_payments_goal_id_goals_id_fk" FOREIGN KEY ("goal_id") REFERENCES "public"."goals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payees" ADD CONSTRAINT "payees_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payees" ADD CONSTRAINT "payees_biller_id_billers_id_fk" FOREIGN KEY ("biller_id") REFERENCES "public"."billers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "charges" ADD CONSTRAINT "charges_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "merchant_accounts" ADD CONSTRAINT "merchant_accounts_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_requests" ADD CONSTRAINT "payment_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_requests" ADD CONSTRAINT "payment_requests_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payment_requests" ADD CONSTRAINT "payment_requests_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "refunds" ADD CONSTRAINT "refunds_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_methods" ADD CONSTRAINT "saved_methods_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "saved_methods" ADD CONSTRAINT "saved_methods_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "clients" ADD CONSTRAINT "clients_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "disputes" ADD CONSTRAINT "disputes_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence_files" ADD CONSTRAINT "evidence_files_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "evidence_files" ADD CONSTRAINT "evidence_files_dispute_id_disputes_id_fk" FOREIGN KEY ("dispute_id") REFERENCES "public"."disputes"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "formations" ADD CONSTRAINT "formations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_movements" ADD CONSTRAINT "goal_movements_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goal_movements" ADD CONSTRAINT "goal_movements_goal_id_goals_id_fk" FOREIGN KEY ("goal_id") REFERENCES "public"."goals"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "goals" ADD CONSTRAINT "goals_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_payments" ADD CONSTRAINT "invoice_payments_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_payments" ADD CONSTRAINT "invoice_payments_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_events" ADD CONSTRAINT "invoice_events_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_series" ADD CONSTRAINT "invoice_series_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoice_series" ADD CONSTRAINT "invoice_series_template_invoice_id_invoices_id_fk" FOREIGN KEY ("template_invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_replaced_by_id_invoices_id_fk" FOREIGN KEY ("replaced_by_id") REFERENCES "public"."invoices"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "invoices" ADD CONSTRAINT "invoices_series_id_invoice_series_id_fk" FOREIGN KEY ("series_id") REFERENCES "public"."invoice_series"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "bank_link_sessions" ADD CONSTRAINT "bank_link_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notification_preferences" ADD CONSTRAINT "notification_preferences_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notifications" ADD CONSTRAINT "notifications_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "push_tokens" ADD CONSTRAINT "push_tokens_session_id_sessions_id_fk" FOREIGN KEY ("session_id") REFERENCES "public"."sessions"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_runs" ADD CONSTRAINT "plan_runs_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_runs" ADD CONSTRAINT "plan_runs_plan_id_plans_id_fk" FOREIGN KEY ("plan_id") REFERENCES "public"."plans"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plan_runs" ADD CONSTRAINT "plan_runs_charge_id_charges_id_fk" FOREIGN KEY ("charge_id") REFERENCES "public"."charges"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_client_id_clients_id_fk" FOREIGN KEY ("client_id") REFERENCES "public"."clients"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "plans" ADD CONSTRAINT "plans_saved_method_id_saved_methods_id_fk" FOREIGN KEY ("saved_method_id") REFERENCES "public"."saved_methods"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "protections" ADD CONSTRAINT "protections_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "protections" ADD CONSTRAINT "protections_invoice_id_invoices_id_fk" FOREIGN KEY ("invoice_id") REFERENCES "public"."invoices"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "matched_operations" ADD CONSTRAINT "matched_operations_operation_id_provider_operations_id_fk" FOREIGN KEY ("operation_id") REFERENCES "public"."provider_operations"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "retained_identities" ADD CONSTRAINT "retained_identities_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_decisions" ADD CONSTRAINT "staff_decisions_staff_user_id_users_id_fk" FOREIGN KEY ("staff_user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_decisions" ADD CONSTRAINT "staff_decisions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "staff_sessions" ADD CONSTRAINT "staff_sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_from_account_id_accounts_id_fk" FOREIGN KEY ("from_account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "transfers" ADD CONSTRAINT "transfers_to_account_id_accounts_id_fk" FOREIGN KEY ("to_account_id") REFERENCES "public"."accounts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "logos" ADD CONSTRAINT "logos_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "discrepancies" ADD CONSTRAINT "discrepancies_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "provider_operations" ADD CONSTRAINT "provider_operations_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "postings_deposit_index" ON "postings" USING btree ("entry_key") WHERE "postings"."entry_key" like 'deposit:%';--> statement-breakpoint
CREATE INDEX "accounts_user_id_index" ON "accounts" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "accounts_provider_ref_index" ON "accounts" USING btree ("provider_ref");--> statement-breakpoint
CREATE INDEX "accounts_next_sync_at_index" ON "accounts" USING btree ("next_sync_at") WHERE "accounts"."next_sync_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_one_payout_account_per_owner" ON "accounts" USING btree ("user_id") WHERE "accounts"."next_settlement_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "accounts_one_internal_per_owner" ON "accounts" USING btree ("user_id") WHERE "accounts"."kind" = 'internal' and "accounts"."status" <> 'closed';--> statement-breakpoint
CREATE INDEX "transactions_account_id_occurred_at_id_index" ON "transactions" USING btree ("account_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "transactions_incoming_index" ON "transactions" USING btree ("account_id","occurred_at","id") WHERE "transactions"."amount_cents" > 0;--> statement-breakpoint
CREATE INDEX "transactions_account_id_posted_at_index" ON "transactions" USING btree ("account_id","posted_at") WHERE "transactions"."posted_at" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "transactions_account_id_external_id_index" ON "transactions" USING btree ("account_id","external_id") WHERE "transactions"."external_id" is not null;--> statement-breakpoint
CREATE INDEX "transactions_search_index" ON "transactions" USING gin ("account_id","search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "bill_payments_user_id_send_on_id_index" ON "bill_payments" USING btree ("user_id","send_on","id");--> statement-breakpoint
CREATE INDEX "bill_payments_payee_id_send_on_id_index" ON "bill_payments" USING btree ("payee_id","send_on","id");--> statement-breakpoint
CREATE INDEX "bill_payments_due_index" ON "bill_payments" USING btree ("send_on","id") WHERE "bill_payments"."status" = 'scheduled';--> statement-breakpoint
CREATE INDEX "bill_payments_upcoming_index" ON "bill_payments" USING btree ("user_id","send_on","id") WHERE "bill_payments"."status" = 'scheduled';--> statement-breakpoint
CREATE INDEX "billers_similarity_index" ON "billers" USING gist ("search_name" gist_trgm_ops);--> statement-breakpoint
CREATE INDEX "payees_user_id_index" ON "payees" USING btree ("user_id");--> statement-breakpoint
CREATE UNIQUE INDEX "payees_one_per_account" ON "payees" USING btree ("user_id","biller_id","account_hash") WHERE "payees"."removed_at" is null;--> statement-breakpoint
CREATE INDEX "charges_user_id_created_at_id_index" ON "charges" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "charges_user_id_status_created_at_id_index" ON "charges" USING btree ("user_id","status","created_at","id");--> statement-breakpoint
CREATE INDEX "charges_user_id_method_created_at_id_index" ON "charges" USING btree ("user_id","method","created_at","id");--> statement-breakpoint
CREATE INDEX "charges_client_id_created_at_id_index" ON "charges" USING btree ("client_id","created_at","id");--> statement-breakpoint
CREATE INDEX "charges_invoice_id_index" ON "charges" USING btree ("invoice_id");--> statement-breakpoint
CREATE INDEX "payment_requests_user_id_expires_at_index" ON "payment_requests" USING btree ("user_id","expires_at");--> statement-breakpoint
CREATE INDEX "payment_requests_charge_id_index" ON "payment_requests" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "refunds_charge_id_index" ON "refunds" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "saved_methods_client_id_index" ON "saved_methods" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "saved_methods_user_id_index" ON "saved_methods" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "clients_name_index" ON "clients" USING btree ("user_id",lower("name"),"id");--> statement-breakpoint
CREATE INDEX "clients_search_index" ON "clients" USING gin ("user_id","search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "disputes_user_id_created_at_id_index" ON "disputes" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "disputes_charge_id_index" ON "disputes" USING btree ("charge_id");--> statement-breakpoint
CREATE INDEX "disputes_next_action_at_index" ON "disputes" USING btree ("next_action_at") WHERE "disputes"."next_action_at" is not null;--> statement-breakpoint
CREATE INDEX "disputes_undecided_index" ON "disputes" USING btree ("user_id","respond_by") WHERE "disputes"."status" in ('open', 'evidence_submitted');--> statement-breakpoint
CREATE INDEX "evidence_files_dispute_id_index" ON "evidence_files" USING btree ("dispute_id");--> statement-breakpoint
CREATE INDEX "formations_user_id_created_at_id_index" ON "formations" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "formations_review_queue_index" ON "formations" USING btree ("submitted_at","id") WHERE "formations"."status" = 'submitted' and "formations"."approved_at" is null;--> statement-breakpoint
CREATE INDEX "goal_movements_goal_id_created_at_id_index" ON "goal_movements" USING btree ("goal_id","created_at","id");--> statement-breakpoint
CREATE INDEX "goal_movements_user_id_income_entry_key_index" ON "goal_movements" USING btree ("user_id","income_entry_key");--> statement-breakpoint
CREATE INDEX "goals_user_id_index" ON "goals" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "goals_next_sweep_on_id_index" ON "goals" USING btree ("next_sweep_on","id") WHERE "goals"."next_sweep_on" is not null;--> statement-breakpoint
CREATE INDEX "invoice_payments_invoice_id_created_at_id_index" ON "invoice_payments" USING btree ("invoice_id","created_at","id");--> statement-breakpoint
CREATE INDEX "invoice_payments_user_id_method_index" ON "invoice_payments" USING btree ("user_id","method");--> statement-breakpoint
CREATE INDEX "invoice_events_invoice_id_occurred_at_id_index" ON "invoice_events" USING btree ("invoice_id","occurred_at","id");--> statement-breakpoint
CREATE INDEX "invoice_series_user_id_index" ON "invoice_series" USING btree ("user_id") WHERE "invoice_series"."next_run_date" is not null;--> statement-breakpoint
CREATE INDEX "invoice_series_next_run_date_index" ON "invoice_series" USING btree ("next_run_date") WHERE "invoice_series"."next_run_date" is not null;--> statement-breakpoint
CREATE UNIQUE INDEX "invoices_user_id_sequence_number_index" ON "invoices" USING btree ("user_id","sequence_number");--> statement-breakpoint
CREATE INDEX "invoices_user_id_listed_at_id_index" ON "invoices" USING btree ("user_id","listed_at","id");--> statement-breakpoint
CREATE INDEX "invoices_user_id_status_listed_at_id_index" ON "invoices" USING btree ("user_id","status","listed_at","id");--> statement-breakpoint
CREATE INDEX "invoices_client_id_listed_at_id_index" ON "invoices" USING btree ("client_id","listed_at","id");--> statement-breakpoint
CREATE INDEX "invoices_client_id_status_listed_at_index" ON "invoices" USING btree ("client_id","status","listed_at");--> statement-breakpoint
CREATE INDEX "invoices_search_index" ON "invoices" USING gin ("user_id","search_text" gin_trgm_ops);--> statement-breakpoint
CREATE INDEX "invoices_overdue_date_index" ON "invoices" USING btree ("overdue_date") WHERE "invoices"."status" = 'sent';--> statement-breakpoint
CREATE INDEX "invoices_next_reminder_date_index" ON "invoices" USING btree ("next_reminder_date") WHERE "invoices"."next_reminder_date" is not null;--> statement-breakpoint
CREATE INDEX "invoices_replaced_by_id_index" ON "invoices" USING btree ("replaced_by_id") WHERE "invoices"."replaced_by_id" is not null;--> statement-breakpoint
CREATE INDEX "notifications_user_id_created_at_id_index" ON "notifications" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "notifications_unread_index" ON "notifications" USING btree ("user_id") WHERE "notifications"."read_at" is null;--> statement-breakpoint
CREATE INDEX "plan_runs_plan_id_created_at_id_index" ON "plan_runs" USING btree ("plan_id","created_at","id");--> statement-breakpoint
CREATE INDEX "plan_runs_retry_on_index" ON "plan_runs" USING btree ("retry_on") WHERE "plan_runs"."retry_on" is not null;--> statement-breakpoint
CREATE INDEX "plan_runs_unresolved_index" ON "plan_runs" USING btree ("charge_id") WHERE not "plan_runs"."is_resolved";--> statement-breakpoint
CREATE INDEX "plans_user_id_created_at_id_index" ON "plans" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "plans_client_id_index" ON "plans" USING btree ("client_id");--> statement-breakpoint
CREATE INDEX "plans_next_run_at_index" ON "plans" USING btree ("next_run_at") WHERE "plans"."active";--> statement-breakpoint
CREATE INDEX "protections_invoice_id_id_index" ON "protections" USING btree ("invoice_id","id");--> statement-breakpoint
CREATE INDEX "protections_user_id_state_index" ON "protections" USING btree ("user_id","state");--> statement-breakpoint
CREATE INDEX "protections_state_created_at_index" ON "protections" USING btree ("state","created_at");--> statement-breakpoint
CREATE INDEX "protections_guarantee_date_index" ON "protections" USING btree ("guarantee_date") WHERE "protections"."state" = 'approved';--> statement-breakpoint
CREATE UNIQUE INDEX "protections_one_per_invoice" ON "protections" USING btree ("invoice_id") WHERE "protections"."state" <> 'rejected';--> statement-breakpoint
CREATE INDEX "staff_decisions_created_at_id_index" ON "staff_decisions" USING btree ("created_at","id");--> statement-breakpoint
CREATE INDEX "staff_decisions_user_id_created_at_id_index" ON "staff_decisions" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "transfers_user_id_created_at_id_index" ON "transfers" USING btree ("user_id","created_at","id");--> statement-breakpoint
CREATE INDEX "transfers_due_index" ON "transfers" USING btree ("scheduled_for","id") WHERE "transfers"."status" = 'scheduled';--> statement-breakpoint
CREATE INDEX "transfers_open_index" ON "transfers" USING btree ("user_id","status","scheduled_for","id") WHERE "transfers"."status" in ('scheduled', 'processing');--> statement-breakpoint
CREATE INDEX "sessions_user_id_index" ON "sessions" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "discrepancies_created_at_id_index" ON "discrepancies" USING btree ("created_at","id") WHERE "discrepancies"."resolved_at" is null;--> statement-breakpoint
CREATE INDEX "provider_operations_subject_id_index" ON "provider_operations" USING btree ("subject_id");--> statement-breakpoint
CREATE INDEX "provider_operations_next_check_at_index" ON "provider_operations" USING btree ("next_check_at") WHERE "provider_operations"."next_check_at" is not null;