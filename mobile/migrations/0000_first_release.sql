CREATE TABLE `approvalRoutes` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`templateId` text NOT NULL,
	`approverIds` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `approvals` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`formId` text NOT NULL,
	`round` integer NOT NULL,
	`approverId` text NOT NULL,
	`approverName` text NOT NULL,
	`decision` text NOT NULL,
	`reason` text,
	`requestedAt` text NOT NULL,
	`decidedAt` text
);
--> statement-breakpoint
CREATE INDEX `approvalsByForm` ON `approvals` (`formId`);--> statement-breakpoint
CREATE INDEX `approvalsByApprover` ON `approvals` (`projectId`,`approverId`,`decision`);--> statement-breakpoint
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
	`approverIds` text DEFAULT '[]' NOT NULL,
	`copyUserIds` text DEFAULT '[]' NOT NULL,
	`copyEmails` text DEFAULT '[]' NOT NULL,
	`copyClient` integer DEFAULT false NOT NULL,
	`requestClientSignature` integer DEFAULT false NOT NULL,
	`round` integer DEFAULT 0 NOT NULL,
	`rejectReason` text,
	`voidReason` text,
	`rfiAnswer` text,
	`recovered` integer DEFAULT false NOT NULL,
	`search` text NOT NULL,
	`values` text NOT NULL,
	`rework` text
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
	`at` text NOT NULL,
	`position` integer NOT NULL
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
CREATE INDEX `materialsInPickerOrder` ON `materials` ("pickedAt" desc,`search`);--> statement-breakpoint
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
CREATE TABLE `photoRequests` (
	`place` text NOT NULL,
	`photos` text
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
CREATE TABLE `materialRequests` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`number` integer,
	`neededBy` text NOT NULL,
	`note` text NOT NULL,
	`status` text NOT NULL,
	`flags` text NOT NULL,
	`cancelReason` text,
	`authorName` text NOT NULL,
	`submittedAt` text NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `materialRequestsByProject` ON `materialRequests` (`projectId`,`submittedAt`);--> statement-breakpoint
CREATE TABLE `purchaseOrders` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`number` text NOT NULL,
	`requestId` text,
	`supplierId` text NOT NULL,
	`supplierName` text NOT NULL,
	`supplierContact` text NOT NULL,
	`deliverTo` text NOT NULL,
	`neededBy` text,
	`note` text NOT NULL,
	`taxRate` text NOT NULL,
	`freight` text NOT NULL,
	`status` text NOT NULL,
	`voidReason` text,
	`buyerName` text NOT NULL,
	`buyerEmail` text NOT NULL,
	`issuedAt` text NOT NULL,
	`lines` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `purchaseOrdersByProject` ON `purchaseOrders` (`projectId`,`issuedAt`);--> statement-breakpoint
CREATE INDEX `purchaseOrdersByRequest` ON `purchaseOrders` (`requestId`);--> statement-breakpoint
CREATE TABLE `receipts` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`orderId` text NOT NULL,
	`orderNumber` text NOT NULL,
	`number` integer,
	`note` text NOT NULL,
	`overReceived` integer NOT NULL,
	`afterVoid` integer NOT NULL,
	`flags` text NOT NULL,
	`voidReason` text,
	`receiverName` text NOT NULL,
	`receivedAt` text NOT NULL,
	`lines` text NOT NULL,
	`photos` text NOT NULL,
	`signature` text
);
--> statement-breakpoint
CREATE INDEX `receiptsByOrder` ON `receipts` (`orderId`);--> statement-breakpoint
CREATE TABLE `suppliers` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`contact` text NOT NULL,
	`email` text NOT NULL,
	`active` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `unfinishedWork` (
	`id` text PRIMARY KEY NOT NULL,
	`editor` text NOT NULL,
	`title` text NOT NULL,
	`values` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `attachedSignatures` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`kind` text NOT NULL,
	`recordId` text NOT NULL,
	`signerName` text NOT NULL,
	`signerRole` text NOT NULL,
	`signedAt` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `attachedSignaturesByRecord` ON `attachedSignatures` (`recordId`);--> statement-breakpoint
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
--> statement-breakpoint
CREATE TABLE `tickets` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`reference` text NOT NULL,
	`number` integer,
	`status` text NOT NULL,
	`workDate` text NOT NULL,
	`orderedBy` text NOT NULL,
	`description` text NOT NULL,
	`requestSignature` integer NOT NULL,
	`signed` integer NOT NULL,
	`costTotal` text NOT NULL,
	`unpricedLines` integer NOT NULL,
	`flags` text NOT NULL,
	`voidReason` text,
	`createdBy` text NOT NULL,
	`authorName` text NOT NULL,
	`createdAt` text NOT NULL,
	`submittedAt` text,
	`recovered` integer DEFAULT false NOT NULL,
	`labour` text NOT NULL,
	`materials` text NOT NULL,
	`photos` text NOT NULL,
	`signature` text
);
--> statement-breakpoint
CREATE INDEX `ticketsByProject` ON `tickets` (`projectId`,`workDate`,`createdAt`);--> statement-breakpoint
CREATE TABLE `timecards` (
	`id` text PRIMARY KEY NOT NULL,
	`projectId` text NOT NULL,
	`date` text NOT NULL,
	`status` text NOT NULL,
	`reason` text,
	`round` integer NOT NULL,
	`flags` text NOT NULL,
	`createdBy` text NOT NULL,
	`authorName` text NOT NULL,
	`createdAt` text NOT NULL,
	`submittedAt` text,
	`recovered` integer DEFAULT false NOT NULL,
	`crew` text NOT NULL
);
--> statement-breakpoint
CREATE INDEX `timecardsByProject` ON `timecards` (`projectId`,`date`,`createdAt`);--> statement-breakpoint
CREATE INDEX `timecardsByDate` ON `timecards` (`date`);