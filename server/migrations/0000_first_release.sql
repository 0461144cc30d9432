CREATE TYPE "public"."decision" AS ENUM('pending', 'approved', 'rejected', 'withdrawn', 'reassigned');--> statement-breakpoint
CREATE TYPE "public"."role" AS ENUM('field', 'office', 'admin');--> statement-breakpoint
CREATE TYPE "public"."form_status" AS ENUM('draft', 'submitted', 'in_approval', 'approved', 'rejected', 'void');--> statement-breakpoint
CREATE TYPE "public"."project_status" AS ENUM('active', 'closed');--> statement-breakpoint
CREATE TYPE "public"."order_status" AS ENUM('pending', 'partial', 'received', 'void');--> statement-breakpoint
CREATE TYPE "public"."request_status" AS ENUM('submitted', 'ordered', 'cancelled');--> statement-breakpoint
CREATE TYPE "public"."signature_request_status" AS ENUM('open', 'signed', 'declined', 'withdrawn');--> statement-breakpoint
CREATE TYPE "public"."signer_role" AS ENUM('employee', 'client', 'user');--> statement-breakpoint
CREATE TYPE "public"."category" AS ENUM('safety', 'pretask', 'daily', 'attendance', 'rfi', 'other');--> statement-breakpoint
CREATE TYPE "public"."change_order_status" AS ENUM('draft', 'sent', 'accepted', 'declined', 'void');--> statement-breakpoint
CREATE TYPE "public"."cost_type" AS ENUM('labour', 'material', 'equipment', 'other');--> statement-breakpoint
CREATE TYPE "public"."markup_base" AS ENUM('labour', 'material', 'equipment', 'subtotal');--> statement-breakpoint
CREATE TYPE "public"."ticket_status" AS ENUM('open', 'submitted', 'priced', 'void');--> statement-breakpoint
CREATE TYPE "public"."timecard_status" AS ENUM('draft', 'submitted', 'approved', 'rejected', 'void');--> statement-breakpoint
CREATE TABLE "approval_routes" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"approver_ids" uuid[] NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "approval_routes_template" UNIQUE("project_id","template_id")
);
--> statement-breakpoint
CREATE TABLE "approvals" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"form_id" uuid NOT NULL,
	"round" integer NOT NULL,
	"approver_id" uuid NOT NULL,
	"approver_name" text NOT NULL,
	"decision" "decision" DEFAULT 'pending' NOT NULL,
	"reason" text,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"decided_at" timestamp (3) with time zone,
	"stamp" bigint NOT NULL,
	CONSTRAINT "approvals_rejected_with_reason" CHECK (("approvals"."decision" = 'rejected') = ("approvals"."reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "rate_limits" (
	"key" text PRIMARY KEY NOT NULL,
	"points" integer DEFAULT 0 NOT NULL,
	"expire" bigint
);
--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid PRIMARY KEY NOT NULL,
	"email" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "sign_in_codes" (
	"email" text PRIMARY KEY NOT NULL,
	"hash" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "companies" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"name" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"logo_key" uuid,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"currency" text DEFAULT 'USD' NOT NULL,
	"week_starts_on" integer DEFAULT 1 NOT NULL,
	"pm" boolean DEFAULT true NOT NULL,
	"procurement" boolean DEFAULT true NOT NULL,
	"checklist_hidden" boolean DEFAULT false NOT NULL,
	"stamp" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "counters" (
	"company_id" uuid NOT NULL,
	"series" text NOT NULL,
	"last" integer NOT NULL,
	CONSTRAINT "counters_company_id_series_pk" PRIMARY KEY("company_id","series")
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"email" text NOT NULL,
	"name" text NOT NULL,
	"role" "role" NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email"),
	CONSTRAINT "users_email_lower_case" CHECK ("users"."email" = lower("users"."email"))
);
--> statement-breakpoint
CREATE TABLE "forms" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"template_id" uuid NOT NULL,
	"template_version" integer NOT NULL,
	"number" integer,
	"name" text NOT NULL,
	"category" "category" NOT NULL,
	"summary" text NOT NULL,
	"search" text NOT NULL,
	"status" "form_status" NOT NULL,
	"values" jsonb NOT NULL,
	"flags" text[] DEFAULT '{}' NOT NULL,
	"created_by" uuid NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"approver_ids" uuid[] DEFAULT '{}' NOT NULL,
	"copy_user_ids" uuid[] DEFAULT '{}' NOT NULL,
	"copy_emails" text[] DEFAULT '{}' NOT NULL,
	"copy_client" boolean DEFAULT false NOT NULL,
	"request_client_signature" boolean DEFAULT false NOT NULL,
	"round" integer DEFAULT 0 NOT NULL,
	"reject_reason" text,
	"rework" jsonb,
	"void_reason" text,
	"rfi_needed_by" date,
	"rfi_answer" text,
	"rfi_answered_by" text,
	"rfi_answered_at" timestamp (3) with time zone,
	"device_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "forms_number" UNIQUE("project_id","number"),
	CONSTRAINT "forms_numbered_once_submitted" CHECK (("forms"."status" = 'draft') = ("forms"."number" is null)),
	CONSTRAINT "forms_only_drafts_deleted" CHECK ("forms"."status" = 'draft' or not "forms"."deleted"),
	CONSTRAINT "forms_rfi_answer_whole" CHECK (num_nulls("forms"."rfi_answer", "forms"."rfi_answered_by", "forms"."rfi_answered_at") in (0, 3))
);
--> statement-breakpoint
CREATE TABLE "history" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"actor_name" text NOT NULL,
	"action" text NOT NULL,
	"title" text NOT NULL,
	"detail" text,
	"at" timestamp (3) with time zone NOT NULL,
	"position" bigint GENERATED ALWAYS AS IDENTITY (sequence name "history_position_seq" INCREMENT BY 1 MINVALUE 1 MAXVALUE 9223372036854775807 START WITH 1 CACHE 1),
	"stamp" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "employees" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid,
	"name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"stamp" bigint NOT NULL,
	"number" text DEFAULT '' NOT NULL,
	"trade_id" uuid,
	"search" text GENERATED ALWAYS AS (replace(lower(regexp_replace(normalize(name || ' ' || number, NFD), '[\u0300-\u036f]', '', 'g')), 'đ', 'd')) STORED NOT NULL
);
--> statement-breakpoint
CREATE TABLE "materials" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid,
	"name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"stamp" bigint NOT NULL,
	"overrides_id" uuid,
	"code" text DEFAULT '' NOT NULL,
	"unit" text DEFAULT '' NOT NULL,
	"unit_price" numeric,
	"per" integer DEFAULT 1 NOT NULL,
	"equipment" boolean DEFAULT false NOT NULL,
	"search" text GENERATED ALWAYS AS (replace(lower(regexp_replace(normalize(name || ' ' || code, NFD), '[\u0300-\u036f]', '', 'g')), 'đ', 'd')) STORED NOT NULL,
	CONSTRAINT "materials_one_override" UNIQUE("overrides_id","project_id"),
	CONSTRAINT "materials_price" CHECK ("materials"."unit_price" >= 0 and "materials"."per" in (1, 100, 1000))
);
--> statement-breakpoint
CREATE TABLE "trades" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid,
	"name" text NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	"stamp" bigint NOT NULL,
	"overrides_id" uuid,
	"regular_rate" numeric,
	"overtime_rate" numeric,
	"search" text GENERATED ALWAYS AS (replace(lower(regexp_replace(normalize(name, NFD), '[\u0300-\u036f]', '', 'g')), 'đ', 'd')) STORED NOT NULL,
	CONSTRAINT "trades_one_override" UNIQUE("overrides_id","project_id"),
	CONSTRAINT "trades_rates" CHECK ("trades"."regular_rate" >= 0 and "trades"."overtime_rate" >= 0)
);
--> statement-breakpoint
CREATE TABLE "mail_workers" (
	"id" text PRIMARY KEY NOT NULL,
	"seen_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "mails" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid,
	"project_id" uuid,
	"topic" text NOT NULL,
	"record_id" uuid,
	"recipient" text NOT NULL,
	"queued_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"failures" integer DEFAULT 0 NOT NULL,
	"last_failure" text
);
--> statement-breakpoint
CREATE TABLE "media" (
	"key" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"uploaded_by" uuid,
	"sha256" text NOT NULL,
	"content_type" text NOT NULL,
	"bytes" integer NOT NULL,
	"uploaded_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "media_links" (
	"key" uuid NOT NULL,
	"record_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"project_id" uuid NOT NULL,
	"draft" boolean NOT NULL,
	CONSTRAINT "media_links_key_record_id_pk" PRIMARY KEY("key","record_id")
);
--> statement-breakpoint
CREATE TABLE "project_members" (
	"project_id" uuid NOT NULL,
	"user_id" uuid NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "project_members_user_id_project_id_pk" PRIMARY KEY("user_id","project_id")
);
--> statement-breakpoint
CREATE TABLE "projects" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"number" text NOT NULL,
	"address" text DEFAULT '' NOT NULL,
	"client_name" text DEFAULT '' NOT NULL,
	"client_email" text DEFAULT '' NOT NULL,
	"status" "project_status" DEFAULT 'active' NOT NULL,
	"stamp" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "material_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"needed_by" date NOT NULL,
	"note" text NOT NULL,
	"status" "request_status" NOT NULL,
	"flags" text[] DEFAULT '{}' NOT NULL,
	"cancel_reason" text,
	"created_by" uuid NOT NULL,
	"author_name" text NOT NULL,
	"submitted_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "material_requests_number" UNIQUE("project_id","number"),
	CONSTRAINT "material_requests_cancelled_with_reason" CHECK (("material_requests"."status" = 'cancelled') = ("material_requests"."cancel_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "order_lines" (
	"order_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"material_id" uuid,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"qty" numeric NOT NULL,
	"request_line" integer,
	"code" text NOT NULL,
	"unit_price" numeric NOT NULL,
	"per" integer NOT NULL,
	CONSTRAINT "order_lines_order_id_number_pk" PRIMARY KEY("order_id","number"),
	CONSTRAINT "order_lines_amounts" CHECK ("order_lines"."qty" > 0 and "order_lines"."unit_price" >= 0 and "order_lines"."per" in (1, 100, 1000))
);
--> statement-breakpoint
CREATE TABLE "purchase_orders" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"number" text NOT NULL,
	"request_id" uuid,
	"supplier_id" uuid NOT NULL,
	"supplier_name" text NOT NULL,
	"supplier_contact" text NOT NULL,
	"emailed_to" text,
	"deliver_to" text NOT NULL,
	"needed_by" date,
	"note" text NOT NULL,
	"subtotal" numeric NOT NULL,
	"tax_rate" numeric NOT NULL,
	"tax" numeric NOT NULL,
	"freight" numeric NOT NULL,
	"total" numeric NOT NULL,
	"search" text NOT NULL,
	"status" "order_status" DEFAULT 'pending' NOT NULL,
	"over_received" boolean DEFAULT false NOT NULL,
	"after_void" boolean DEFAULT false NOT NULL,
	"received_cost" numeric DEFAULT '0.00' NOT NULL,
	"void_reason" text,
	"issued_by" uuid NOT NULL,
	"buyer_name" text NOT NULL,
	"buyer_email" text NOT NULL,
	"issued_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "purchase_orders_number" UNIQUE("company_id","number"),
	CONSTRAINT "purchase_orders_void_with_reason" CHECK (("purchase_orders"."status" = 'void') = ("purchase_orders"."void_reason" is not null)),
	CONSTRAINT "purchase_orders_total" CHECK ("purchase_orders"."total" = "purchase_orders"."subtotal" + "purchase_orders"."tax" + "purchase_orders"."freight")
);
--> statement-breakpoint
CREATE TABLE "receipt_lines" (
	"receipt_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"order_line" integer NOT NULL,
	"qty" numeric NOT NULL,
	CONSTRAINT "receipt_lines_receipt_id_order_line_pk" PRIMARY KEY("receipt_id","order_line"),
	CONSTRAINT "receipt_lines_qty" CHECK ("receipt_lines"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "receipt_photos" (
	"receipt_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"id" uuid NOT NULL,
	"taken_at" timestamp (3) with time zone NOT NULL,
	"caption" text,
	"markup_id" uuid,
	CONSTRAINT "receipt_photos_receipt_id_number_pk" PRIMARY KEY("receipt_id","number")
);
--> statement-breakpoint
CREATE TABLE "receipts" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"order_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"note" text NOT NULL,
	"signature_id" uuid,
	"over_received" boolean DEFAULT false NOT NULL,
	"after_void" boolean NOT NULL,
	"flags" text[] DEFAULT '{}' NOT NULL,
	"void_reason" text,
	"created_by" uuid NOT NULL,
	"receiver_name" text NOT NULL,
	"received_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "receipts_number" UNIQUE("order_id","number")
);
--> statement-breakpoint
CREATE TABLE "request_lines" (
	"request_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"material_id" uuid,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"qty" numeric NOT NULL,
	"order_id" uuid,
	CONSTRAINT "request_lines_request_id_number_pk" PRIMARY KEY("request_id","number"),
	CONSTRAINT "request_lines_qty" CHECK ("request_lines"."qty" > 0)
);
--> statement-breakpoint
CREATE TABLE "suppliers" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"name" text NOT NULL,
	"contact" text NOT NULL,
	"email" text NOT NULL,
	"active" boolean NOT NULL,
	"stamp" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signature_requests" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"title" text NOT NULL,
	"recipient" text NOT NULL,
	"status" "signature_request_status" DEFAULT 'open' NOT NULL,
	"requested_at" timestamp (3) with time zone NOT NULL,
	"stamp" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "signatures" (
	"id" uuid NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"record_id" uuid NOT NULL,
	"signer_name" text NOT NULL,
	"signer_role" "signer_role" NOT NULL,
	"signed_at" timestamp (3) with time zone NOT NULL,
	"snapshot" text NOT NULL,
	"collected_by" uuid,
	"clock_flagged" boolean NOT NULL,
	"attached" boolean DEFAULT false NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "signatures_record_id_id_pk" PRIMARY KEY("record_id","id")
);
--> statement-breakpoint
CREATE TABLE "signing_links" (
	"token_hash" text PRIMARY KEY NOT NULL,
	"request_id" uuid NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "accepted_changes" (
	"user_id" uuid NOT NULL,
	"change_id" uuid NOT NULL,
	CONSTRAINT "accepted_changes_user_id_change_id_pk" PRIMARY KEY("user_id","change_id")
);
--> statement-breakpoint
CREATE TABLE "templates" (
	"id" uuid NOT NULL,
	"version" integer NOT NULL,
	"version_id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid,
	"name" text NOT NULL,
	"category" "category" NOT NULL,
	"fields" jsonb NOT NULL,
	"archived" boolean DEFAULT false NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "templates_id_version_pk" PRIMARY KEY("id","version")
);
--> statement-breakpoint
CREATE TABLE "change_order_lines" (
	"change_order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"description" text NOT NULL,
	"type" "cost_type" NOT NULL,
	"quantity" numeric NOT NULL,
	"unit" text NOT NULL,
	"unit_price" numeric,
	"credit" boolean NOT NULL,
	CONSTRAINT "change_order_lines_change_order_id_position_pk" PRIMARY KEY("change_order_id","position"),
	CONSTRAINT "change_order_lines_numbers" CHECK ("change_order_lines"."quantity" > 0 and "change_order_lines"."unit_price" >= 0)
);
--> statement-breakpoint
CREATE TABLE "change_order_markups" (
	"change_order_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"percent" numeric NOT NULL,
	"base" "markup_base" NOT NULL,
	CONSTRAINT "change_order_markups_change_order_id_position_pk" PRIMARY KEY("change_order_id","position")
);
--> statement-breakpoint
CREATE TABLE "change_order_prices" (
	"change_order_id" uuid NOT NULL,
	"ticket_id" uuid NOT NULL,
	"line_key" text NOT NULL,
	"unit_price" numeric NOT NULL,
	CONSTRAINT "change_order_prices_change_order_id_ticket_id_line_key_pk" PRIMARY KEY("change_order_id","ticket_id","line_key"),
	CONSTRAINT "change_order_prices_price" CHECK ("change_order_prices"."unit_price" >= 0)
);
--> statement-breakpoint
CREATE TABLE "change_order_tickets" (
	"change_order_id" uuid NOT NULL,
	"ticket_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"live" boolean DEFAULT true NOT NULL,
	CONSTRAINT "change_order_tickets_change_order_id_ticket_id_pk" PRIMARY KEY("change_order_id","ticket_id")
);
--> statement-breakpoint
CREATE TABLE "change_orders" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"number" integer NOT NULL,
	"revision" integer NOT NULL,
	"version" integer DEFAULT 0 NOT NULL,
	"status" "change_order_status" DEFAULT 'draft' NOT NULL,
	"replaced" boolean DEFAULT false NOT NULL,
	"subject" text DEFAULT '' NOT NULL,
	"notes" text DEFAULT '' NOT NULL,
	"total" numeric DEFAULT '0' NOT NULL,
	"unpriced_lines" integer DEFAULT 0 NOT NULL,
	"created_by" uuid NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"sent_to" text,
	"closed_at" timestamp (3) with time zone,
	"answered_by" text,
	"decline_reason" text,
	"void_reason" text,
	"stamp" bigint NOT NULL,
	CONSTRAINT "change_orders_number" UNIQUE("project_id","number","revision"),
	CONSTRAINT "change_orders_sent_priced" CHECK ("change_orders"."sent_at" is null or "change_orders"."unpriced_lines" = 0),
	CONSTRAINT "change_orders_void_with_reason" CHECK (("change_orders"."status" = 'void') = ("change_orders"."void_reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "default_markups" (
	"project_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"name" text NOT NULL,
	"percent" numeric NOT NULL,
	"base" "markup_base" NOT NULL,
	CONSTRAINT "default_markups_project_id_position_pk" PRIMARY KEY("project_id","position")
);
--> statement-breakpoint
CREATE TABLE "ticket_labour" (
	"ticket_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"employee_id" uuid NOT NULL,
	"employee_name" text NOT NULL,
	"trade_id" uuid,
	"trade_name" text NOT NULL,
	"reg_hours" numeric NOT NULL,
	"ot_hours" numeric NOT NULL,
	"typed_reg_hours" text,
	"typed_ot_hours" text,
	"regular_rate" numeric,
	"overtime_rate" numeric,
	CONSTRAINT "ticket_labour_ticket_id_position_pk" PRIMARY KEY("ticket_id","position"),
	CONSTRAINT "ticket_labour_hours" CHECK ("ticket_labour"."reg_hours" between 0 and 24 and "ticket_labour"."ot_hours" between 0 and 24),
	CONSTRAINT "ticket_labour_rates" CHECK ("ticket_labour"."regular_rate" >= 0 and "ticket_labour"."overtime_rate" >= 0)
);
--> statement-breakpoint
CREATE TABLE "ticket_materials" (
	"ticket_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"material_id" uuid,
	"name" text NOT NULL,
	"unit" text NOT NULL,
	"equipment" boolean NOT NULL,
	"quantity" numeric NOT NULL,
	"typed_quantity" text,
	"unit_price" numeric,
	"per" integer NOT NULL,
	CONSTRAINT "ticket_materials_ticket_id_position_pk" PRIMARY KEY("ticket_id","position"),
	CONSTRAINT "ticket_materials_quantity" CHECK ("ticket_materials"."quantity" >= 0),
	CONSTRAINT "ticket_materials_price" CHECK ("ticket_materials"."unit_price" >= 0 and "ticket_materials"."per" in (1, 100, 1000))
);
--> statement-breakpoint
CREATE TABLE "tickets" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"reference" text NOT NULL,
	"number" integer,
	"status" "ticket_status" NOT NULL,
	"work_date" date NOT NULL,
	"ordered_by" text NOT NULL,
	"description" text NOT NULL,
	"photos" jsonb NOT NULL,
	"signature_id" uuid,
	"request_signature" boolean NOT NULL,
	"signed" boolean NOT NULL,
	"labour_cost" numeric NOT NULL,
	"material_cost" numeric NOT NULL,
	"equipment_cost" numeric NOT NULL,
	"cost_total" numeric NOT NULL,
	"unpriced_lines" integer NOT NULL,
	"flags" text[] DEFAULT '{}' NOT NULL,
	"void_reason" text,
	"created_by" uuid NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"device_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "tickets_number" UNIQUE("project_id","number"),
	CONSTRAINT "tickets_numbered" CHECK ("tickets"."number" is not null or "tickets"."deleted"),
	CONSTRAINT "tickets_only_open_deleted" CHECK ("tickets"."status" = 'open' or not "tickets"."deleted"),
	CONSTRAINT "tickets_void_with_reason" CHECK (("tickets"."status" = 'void') = ("tickets"."void_reason" is not null)),
	CONSTRAINT "tickets_costs_add_up" CHECK ("tickets"."cost_total" = "tickets"."labour_cost" + "tickets"."material_cost" + "tickets"."equipment_cost")
);
--> statement-breakpoint
CREATE TABLE "payroll_export_cards" (
	"export_id" uuid NOT NULL,
	"timecard_id" uuid NOT NULL,
	CONSTRAINT "payroll_export_cards_export_id_timecard_id_pk" PRIMARY KEY("export_id","timecard_id")
);
--> statement-breakpoint
CREATE TABLE "timecard_lines" (
	"timecard_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"trade_id" uuid,
	"trade_name" text NOT NULL,
	"cost_code" text NOT NULL,
	"reg_hours" numeric,
	"ot_hours" numeric,
	CONSTRAINT "timecard_lines_timecard_id_employee_id_position_pk" PRIMARY KEY("timecard_id","employee_id","position"),
	CONSTRAINT "timecard_lines_hours" CHECK ("timecard_lines"."reg_hours" >= 0 and "timecard_lines"."ot_hours" >= 0)
);
--> statement-breakpoint
CREATE TABLE "payroll_exports" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"first_day" date NOT NULL,
	"last_day" date NOT NULL,
	"exported_by" uuid NOT NULL,
	"exported_at" timestamp (3) with time zone NOT NULL
);
--> statement-breakpoint
CREATE TABLE "timecards" (
	"id" uuid PRIMARY KEY NOT NULL,
	"company_id" uuid NOT NULL,
	"project_id" uuid NOT NULL,
	"date" date NOT NULL,
	"status" timecard_status NOT NULL,
	"reason" text,
	"rework" jsonb,
	"round" integer NOT NULL,
	"reg_hours" numeric NOT NULL,
	"ot_hours" numeric NOT NULL,
	"flags" text[] DEFAULT '{}' NOT NULL,
	"created_by" uuid NOT NULL,
	"author_name" text NOT NULL,
	"created_at" timestamp (3) with time zone NOT NULL,
	"submitted_at" timestamp (3) with time zone,
	"device_id" uuid NOT NULL,
	"revision" integer NOT NULL,
	"updated_at" timestamp (3) with time zone NOT NULL,
	"deleted" boolean DEFAULT false NOT NULL,
	"stamp" bigint NOT NULL,
	CONSTRAINT "timecards_round" CHECK (("timecards"."status" = 'draft') = ("timecards"."round" = 0)),
	CONSTRAINT "timecards_only_drafts_deleted" CHECK ("timecards"."status" = 'draft' or not "timecards"."deleted"),
	CONSTRAINT "timecards_reason" CHECK (("timecards"."status" in ('rejected', 'void')) = ("timecards"."reason" is not null))
);
--> statement-breakpoint
CREATE TABLE "timecard_workers" (
	"timecard_id" uuid NOT NULL,
	"employee_id" uuid NOT NULL,
	"position" integer NOT NULL,
	"employee_name" text NOT NULL,
	"absence" text,
	"reg_hours" numeric NOT NULL,
	"ot_hours" numeric NOT NULL,
	"signature_id" uuid,
	CONSTRAINT "timecard_workers_timecard_id_employee_id_pk" PRIMARY KEY("timecard_id","employee_id")
);
--> statement-breakpoint
ALTER TABLE "approval_routes" ADD CONSTRAINT "approval_routes_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approval_routes" ADD CONSTRAINT "approval_routes_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_form_id_forms_id_fk" FOREIGN KEY ("form_id") REFERENCES "public"."forms"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "approvals" ADD CONSTRAINT "approvals_approver_id_users_id_fk" FOREIGN KEY ("approver_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "counters" ADD CONSTRAINT "counters_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "users" ADD CONSTRAINT "users_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forms" ADD CONSTRAINT "forms_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forms" ADD CONSTRAINT "forms_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forms" ADD CONSTRAINT "forms_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "forms" ADD CONSTRAINT "forms_template" FOREIGN KEY ("template_id","template_version") REFERENCES "public"."templates"("id","version") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history" ADD CONSTRAINT "history_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "history" ADD CONSTRAINT "history_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "employees" ADD CONSTRAINT "employees_trade_id_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."trades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "materials" ADD CONSTRAINT "materials_overrides_id_materials_id_fk" FOREIGN KEY ("overrides_id") REFERENCES "public"."materials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trades" ADD CONSTRAINT "trades_overrides_id_trades_id_fk" FOREIGN KEY ("overrides_id") REFERENCES "public"."trades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mails" ADD CONSTRAINT "mails_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "mails" ADD CONSTRAINT "mails_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media" ADD CONSTRAINT "media_uploaded_by_users_id_fk" FOREIGN KEY ("uploaded_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_links" ADD CONSTRAINT "media_links_key_media_key_fk" FOREIGN KEY ("key") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "media_links" ADD CONSTRAINT "media_links_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_members" ADD CONSTRAINT "project_members_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "project_members" ADD CONSTRAINT "project_members_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "projects" ADD CONSTRAINT "projects_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_requests" ADD CONSTRAINT "material_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_requests" ADD CONSTRAINT "material_requests_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "material_requests" ADD CONSTRAINT "material_requests_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_order_id_purchase_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."purchase_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "order_lines" ADD CONSTRAINT "order_lines_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_request_id_material_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."material_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_supplier_id_suppliers_id_fk" FOREIGN KEY ("supplier_id") REFERENCES "public"."suppliers"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "purchase_orders" ADD CONSTRAINT "purchase_orders_issued_by_users_id_fk" FOREIGN KEY ("issued_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_lines_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_lines" ADD CONSTRAINT "receipt_lines_order_line" FOREIGN KEY ("order_id","order_line") REFERENCES "public"."order_lines"("order_id","number") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_photos" ADD CONSTRAINT "receipt_photos_receipt_id_receipts_id_fk" FOREIGN KEY ("receipt_id") REFERENCES "public"."receipts"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_photos" ADD CONSTRAINT "receipt_photos_id_media_key_fk" FOREIGN KEY ("id") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipt_photos" ADD CONSTRAINT "receipt_photos_markup_id_media_key_fk" FOREIGN KEY ("markup_id") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_order_id_purchase_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."purchase_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_signature_id_media_key_fk" FOREIGN KEY ("signature_id") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "receipts" ADD CONSTRAINT "receipts_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_lines" ADD CONSTRAINT "request_lines_request_id_material_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."material_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_lines" ADD CONSTRAINT "request_lines_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "request_lines" ADD CONSTRAINT "request_lines_order_id_purchase_orders_id_fk" FOREIGN KEY ("order_id") REFERENCES "public"."purchase_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "suppliers" ADD CONSTRAINT "suppliers_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_requests" ADD CONSTRAINT "signature_requests_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signature_requests" ADD CONSTRAINT "signature_requests_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_id_media_key_fk" FOREIGN KEY ("id") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signatures" ADD CONSTRAINT "signatures_collected_by_users_id_fk" FOREIGN KEY ("collected_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "signing_links" ADD CONSTRAINT "signing_links_request_id_signature_requests_id_fk" FOREIGN KEY ("request_id") REFERENCES "public"."signature_requests"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "accepted_changes" ADD CONSTRAINT "accepted_changes_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "templates" ADD CONSTRAINT "templates_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_order_lines" ADD CONSTRAINT "change_order_lines_change_order_id_change_orders_id_fk" FOREIGN KEY ("change_order_id") REFERENCES "public"."change_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_order_markups" ADD CONSTRAINT "change_order_markups_change_order_id_change_orders_id_fk" FOREIGN KEY ("change_order_id") REFERENCES "public"."change_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_order_prices" ADD CONSTRAINT "change_order_prices_ticket" FOREIGN KEY ("change_order_id","ticket_id") REFERENCES "public"."change_order_tickets"("change_order_id","ticket_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_order_tickets" ADD CONSTRAINT "change_order_tickets_change_order_id_change_orders_id_fk" FOREIGN KEY ("change_order_id") REFERENCES "public"."change_orders"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_order_tickets" ADD CONSTRAINT "change_order_tickets_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_orders" ADD CONSTRAINT "change_orders_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_orders" ADD CONSTRAINT "change_orders_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "change_orders" ADD CONSTRAINT "change_orders_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "default_markups" ADD CONSTRAINT "default_markups_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_labour" ADD CONSTRAINT "ticket_labour_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_labour" ADD CONSTRAINT "ticket_labour_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_labour" ADD CONSTRAINT "ticket_labour_trade_id_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."trades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_materials" ADD CONSTRAINT "ticket_materials_ticket_id_tickets_id_fk" FOREIGN KEY ("ticket_id") REFERENCES "public"."tickets"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ticket_materials" ADD CONSTRAINT "ticket_materials_material_id_materials_id_fk" FOREIGN KEY ("material_id") REFERENCES "public"."materials"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_signature_id_media_key_fk" FOREIGN KEY ("signature_id") REFERENCES "public"."media"("key") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tickets" ADD CONSTRAINT "tickets_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_export_cards" ADD CONSTRAINT "payroll_export_cards_export_id_payroll_exports_id_fk" FOREIGN KEY ("export_id") REFERENCES "public"."payroll_exports"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_export_cards" ADD CONSTRAINT "payroll_export_cards_timecard_id_timecards_id_fk" FOREIGN KEY ("timecard_id") REFERENCES "public"."timecards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timecard_lines" ADD CONSTRAINT "timecard_lines_trade_id_trades_id_fk" FOREIGN KEY ("trade_id") REFERENCES "public"."trades"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timecard_lines" ADD CONSTRAINT "timecard_lines_worker" FOREIGN KEY ("timecard_id","employee_id") REFERENCES "public"."timecard_workers"("timecard_id","employee_id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_exports" ADD CONSTRAINT "payroll_exports_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "payroll_exports" ADD CONSTRAINT "payroll_exports_exported_by_users_id_fk" FOREIGN KEY ("exported_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timecards" ADD CONSTRAINT "timecards_company_id_companies_id_fk" FOREIGN KEY ("company_id") REFERENCES "public"."companies"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timecards" ADD CONSTRAINT "timecards_project_id_projects_id_fk" FOREIGN KEY ("project_id") REFERENCES "public"."projects"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timecards" ADD CONSTRAINT "timecards_created_by_users_id_fk" FOREIGN KEY ("created_by") REFERENCES "public"."users"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timecard_workers" ADD CONSTRAINT "timecard_workers_timecard_id_timecards_id_fk" FOREIGN KEY ("timecard_id") REFERENCES "public"."timecards"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timecard_workers" ADD CONSTRAINT "timecard_workers_employee_id_employees_id_fk" FOREIGN KEY ("employee_id") REFERENCES "public"."employees"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "timecard_workers" ADD CONSTRAINT "timecard_workers_signature" FOREIGN KEY ("timecard_id","signature_id") REFERENCES "public"."signatures"("record_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "approval_routes_company_id_stamp_id_index" ON "approval_routes" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE UNIQUE INDEX "approvals_one_a_round" ON "approvals" USING btree ("form_id","round","approver_id") WHERE "approvals"."decision" <> 'reassigned';--> statement-breakpoint
CREATE INDEX "approvals_waiting" ON "approvals" USING btree ("company_id","requested_at","id") WHERE "approvals"."decision" = 'pending';--> statement-breakpoint
CREATE INDEX "approvals_form_id_index" ON "approvals" USING btree ("form_id");--> statement-breakpoint
CREATE INDEX "approvals_company_id_stamp_id_index" ON "approvals" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "users_company_id_stamp_id_index" ON "users" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "forms_rfis" ON "forms" USING btree ("company_id","submitted_at","id") WHERE "forms"."category" = 'rfi';--> statement-breakpoint
CREATE INDEX "forms_company_id_stamp_id_index" ON "forms" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "forms_company_id_submitted_at_id_index" ON "forms" USING btree ("company_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "forms_project_id_submitted_at_id_index" ON "forms" USING btree ("project_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "forms_company_id_template_id_submitted_at_id_index" ON "forms" USING btree ("company_id","template_id","submitted_at","id");--> statement-breakpoint
CREATE INDEX "forms_company_id_status_submitted_at_id_index" ON "forms" USING btree ("company_id","status","submitted_at","id");--> statement-breakpoint
CREATE INDEX "history_company_id_stamp_id_index" ON "history" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "history_company_id_at_position_index" ON "history" USING btree ("company_id","at","position");--> statement-breakpoint
CREATE INDEX "history_project_id_at_position_index" ON "history" USING btree ("project_id","at","position");--> statement-breakpoint
CREATE INDEX "history_record_id_index" ON "history" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "employees_company_id_stamp_id_index" ON "employees" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "materials_company_id_stamp_id_index" ON "materials" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "materials_project_id_index" ON "materials" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "trades_company_id_stamp_id_index" ON "trades" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "mails_unsent" ON "mails" USING btree ("company_id") WHERE "mails"."sent_at" is null;--> statement-breakpoint
CREATE INDEX "media_sha256_index" ON "media" USING btree ("sha256");--> statement-breakpoint
CREATE INDEX "media_links_record_id_index" ON "media_links" USING btree ("record_id");--> statement-breakpoint
CREATE INDEX "project_members_project_id_index" ON "project_members" USING btree ("project_id");--> statement-breakpoint
CREATE INDEX "projects_company_id_stamp_id_index" ON "projects" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "material_requests_company_id_stamp_id_index" ON "material_requests" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "material_requests_company_id_status_needed_by_id_index" ON "material_requests" USING btree ("company_id","status","needed_by","id");--> statement-breakpoint
CREATE INDEX "purchase_orders_company_id_stamp_id_index" ON "purchase_orders" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "purchase_orders_company_id_issued_at_id_index" ON "purchase_orders" USING btree ("company_id","issued_at","id");--> statement-breakpoint
CREATE INDEX "purchase_orders_request_id_index" ON "purchase_orders" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "receipts_company_id_stamp_id_index" ON "receipts" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "suppliers_company_id_stamp_id_index" ON "suppliers" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE UNIQUE INDEX "suppliers_name" ON "suppliers" USING btree ("company_id",lower("name"));--> statement-breakpoint
CREATE INDEX "signature_requests_record_id_index" ON "signature_requests" USING btree ("record_id");--> statement-breakpoint
CREATE UNIQUE INDEX "signature_requests_one_open" ON "signature_requests" USING btree ("company_id","record_id") WHERE "signature_requests"."status" = 'open';--> statement-breakpoint
CREATE INDEX "signatures_company_id_stamp_id_index" ON "signatures" USING btree ("company_id","stamp","id") WHERE "signatures"."attached";--> statement-breakpoint
CREATE INDEX "signing_links_request_id_index" ON "signing_links" USING btree ("request_id");--> statement-breakpoint
CREATE INDEX "templates_company_id_stamp_index" ON "templates" USING btree ("company_id","stamp");--> statement-breakpoint
CREATE UNIQUE INDEX "tickets_in_one_live_request" ON "change_order_tickets" USING btree ("ticket_id") WHERE "change_order_tickets"."live";--> statement-breakpoint
CREATE INDEX "change_orders_company_id_created_at_id_index" ON "change_orders" USING btree ("company_id","created_at","id");--> statement-breakpoint
CREATE INDEX "tickets_company_id_stamp_id_index" ON "tickets" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "tickets_company_id_work_date_created_at_id_index" ON "tickets" USING btree ("company_id","work_date","created_at","id");--> statement-breakpoint
CREATE INDEX "payroll_export_cards_timecard_id_index" ON "payroll_export_cards" USING btree ("timecard_id");--> statement-breakpoint
CREATE INDEX "timecards_company_id_stamp_id_index" ON "timecards" USING btree ("company_id","stamp","id");--> statement-breakpoint
CREATE INDEX "timecards_company_id_date_index" ON "timecards" USING btree ("company_id","date");--> statement-breakpoint
CREATE INDEX "timecards_company_id_submitted_at_id_index" ON "timecards" USING btree ("company_id","submitted_at","id");