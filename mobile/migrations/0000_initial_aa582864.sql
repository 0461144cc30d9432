CREATE TABLE `people` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`email` text NOT NULL,
	`role` text NOT NULL,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `forms` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`templateId` text NOT NULL,
	`templateVersion` integer NOT NULL,
	`number` integer,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`summary` text NOT NULL,
	`status` text NOT NULL,
	`flags` text NOT NULL,
	`createdBy` text NOT NULL,
	`authorName` text NOT NULL,
	`createdAt` text NOT NULL,
	`submittedAt` text,
	`recovered` integer DEFAULT false NOT NULL,
	`values` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `formsByProject` ON `forms` (`projectId`,`createdAt`);--> statement-breakpoint
CREATE TABLE `history` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`kind` text NOT NULL,
	`recordId` text NOT NULL,
	`actorName` text NOT NULL,
	`action` text NOT NULL,
	`title` text NOT NULL,
	`detail` text,
	`at` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `historyByRecord` ON `history` (`recordId`);--> statement-breakpoint
CREATE TABLE `employees` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`search` text NOT NULL,
	`pickedAt` text,
	`number` text NOT NULL,
	`tradeId` text
);
--> statement-breakpoint
CREATE TABLE `materials` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`search` text NOT NULL,
	`pickedAt` text,
	`overridesId` text,
	`code` text NOT NULL,
	`unit` text NOT NULL,
	`unitPrice` text,
	`per` integer NOT NULL,
	`equipment` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `materialOverrides` ON `materials` (`projectId`,`overridesId`);--> statement-breakpoint
CREATE TABLE `trades` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text,
	`name` text NOT NULL,
	`active` integer NOT NULL,
	`overridesId` text,
	`regularRate` text,
	`overtimeRate` text
);
--> statement-breakpoint
CREATE TABLE `media` (
	`key` text PRIMARY KEY NOT NULL,
	`path` text NOT NULL,
	`bytes` integer NOT NULL,
	`uploaded` integer NOT NULL,
	`freeable` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `projects` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`number` text NOT NULL,
	`address` text NOT NULL,
	`clientName` text NOT NULL,
	`clientEmail` text NOT NULL,
	`status` text NOT NULL,
	`teamIds` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `outbox` (
	`position` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`recordId` text NOT NULL,
	`kind` text NOT NULL,
	`projectId` text NOT NULL,
	`title` text NOT NULL,
	`changeId` text NOT NULL,
	`revision` integer NOT NULL,
	`intent` text NOT NULL,
	`updatedAt` text NOT NULL,
	`content` text NOT NULL,
	`mediaKeys` text NOT NULL,
	`dependsOn` text,
	`state` text NOT NULL,
	`tries` integer DEFAULT 0 NOT NULL,
	`problem` text,
	`refused` integer DEFAULT false NOT NULL,
	`serverCopy` text
);
--> statement-breakpoint
CREATE UNIQUE INDEX `outbox_recordId_unique` ON `outbox` (`recordId`);--> statement-breakpoint
CREATE TABLE `syncState` (
	`id` integer PRIMARY KEY NOT NULL,
	`deviceId` text NOT NULL,
	`revision` integer DEFAULT 0 NOT NULL,
	`since` text DEFAULT '' NOT NULL,
	`viewer` text,
	`lastSyncAt` text
);
--> statement-breakpoint
CREATE TABLE `templates` (
	`id` text NOT NULL,
	`version` integer NOT NULL,
	`companyId` text,
	`name` text NOT NULL,
	`category` text NOT NULL,
	`fields` text NOT NULL,
	`archived` integer NOT NULL,
	PRIMARY KEY(`id`, `version`)
);
