CREATE TABLE `device_tokens` (
	`token` text PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`session_id` text NOT NULL,
	`platform` text NOT NULL,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`session_id`) REFERENCES `sessions`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `device_tokens_user_id_index` ON `device_tokens` (`user_id`);--> statement-breakpoint
CREATE INDEX `device_tokens_session_id_index` ON `device_tokens` (`session_id`);--> statement-breakpoint
CREATE TABLE `sessions` (
	`id` text PRIMARY KEY NOT NULL,
	`token_hash` text NOT NULL,
	`user_id` text NOT NULL,
	`last_used_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `sessions_token_hash_unique` ON `sessions` (`token_hash`);--> statement-breakpoint
CREATE INDEX `sessions_user_id_index` ON `sessions` (`user_id`);--> statement-breakpoint
CREATE TABLE `users` (
	`id` text PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`display_name` text NOT NULL,
	`locale` text NOT NULL,
	`password_hash` text,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE UNIQUE INDEX `users_email_unique` ON `users` (`email`);--> statement-breakpoint
CREATE TABLE `verification_codes` (
	`id` integer PRIMARY KEY NOT NULL,
	`email` text NOT NULL,
	`purpose` text NOT NULL,
	`code_hash` text,
	`attempt_count` integer DEFAULT 0 NOT NULL,
	`created_at` integer NOT NULL
);
--> statement-breakpoint
CREATE INDEX `verification_codes_email_index` ON `verification_codes` (`email`);--> statement-breakpoint
CREATE TABLE `invite_emails` (
	`id` integer PRIMARY KEY NOT NULL,
	`user_id` text NOT NULL,
	`created_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `invite_emails_user_id_index` ON `invite_emails` (`user_id`,`created_at`);--> statement-breakpoint
CREATE TABLE `invites` (
	`id` text PRIMARY KEY NOT NULL,
	`property_id` text NOT NULL,
	`email` text NOT NULL,
	`role` text NOT NULL,
	`status` text NOT NULL,
	`token_hash` text,
	`token_expires_at` integer,
	`invited_by` text,
	`accepted_by` text,
	`created_at` integer NOT NULL,
	`sent_at` integer,
	`accepted_at` integer,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`invited_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`accepted_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `invites_token_hash_unique` ON `invites` (`token_hash`);--> statement-breakpoint
CREATE UNIQUE INDEX `invites_pending_unique` ON `invites` (`property_id`,`email`) WHERE status = 'pending';--> statement-breakpoint
CREATE INDEX `invites_property_id_index` ON `invites` (`property_id`);--> statement-breakpoint
CREATE INDEX `invites_email_index` ON `invites` (`email`);--> statement-breakpoint
CREATE INDEX `invites_invited_by_index` ON `invites` (`invited_by`);--> statement-breakpoint
CREATE INDEX `invites_accepted_by_index` ON `invites` (`accepted_by`);--> statement-breakpoint
CREATE TABLE `memberships` (
	`id` text PRIMARY KEY NOT NULL,
	`property_id` text NOT NULL,
	`user_id` text NOT NULL,
	`role` text NOT NULL,
	`color_index` integer NOT NULL,
	`push_enabled` integer DEFAULT false NOT NULL,
	`notices` text DEFAULT '[]' NOT NULL,
	`joined_at` integer NOT NULL,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `memberships_property_id_user_id_unique` ON `memberships` (`property_id`,`user_id`);--> statement-breakpoint
CREATE INDEX `memberships_user_id_index` ON `memberships` (`user_id`);--> statement-breakpoint
CREATE TABLE `oauth_attempts` (
	`state_hash` text PRIMARY KEY NOT NULL,
	`provider` text NOT NULL,
	`nonce` text NOT NULL,
	`code_verifier` text NOT NULL,
	`app_return_url` text NOT NULL,
	`app_state` text NOT NULL,
	`app_code_challenge` text NOT NULL,
	`expires_at` integer NOT NULL
);
--> statement-breakpoint
CREATE TABLE `oauth_codes` (
	`code_hash` text PRIMARY KEY NOT NULL,
	`identity_id` text NOT NULL,
	`app_code_challenge` text NOT NULL,
	`email` text,
	`is_email_verified` integer NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`identity_id`) REFERENCES `oauth_identities`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `oauth_identities` (
	`id` text PRIMARY KEY NOT NULL,
	`provider` text NOT NULL,
	`subject` text NOT NULL,
	`user_id` text,
	`display_name` text,
	`refresh_token` text,
	`updated_at` integer NOT NULL,
	FOREIGN KEY (`user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE UNIQUE INDEX `oauth_identities_provider_subject_unique` ON `oauth_identities` (`provider`,`subject`);--> statement-breakpoint
CREATE INDEX `oauth_identities_user_id_index` ON `oauth_identities` (`user_id`);--> statement-breakpoint
CREATE TABLE `oauth_pending_sign_ins` (
	`token_hash` text PRIMARY KEY NOT NULL,
	`identity_id` text NOT NULL,
	`expires_at` integer NOT NULL,
	FOREIGN KEY (`identity_id`) REFERENCES `oauth_identities`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE TABLE `deleted_photos` (
	`storage_path` text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE `emergency_contacts` (
	`id` text PRIMARY KEY NOT NULL,
	`property_id` text NOT NULL,
	`label` text NOT NULL,
	`phone` text NOT NULL,
	`note` text,
	`order` integer NOT NULL,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade
);
--> statement-breakpoint
CREATE INDEX `emergency_contacts_property_id_index` ON `emergency_contacts` (`property_id`,`order`);--> statement-breakpoint
CREATE TABLE `photos` (
	`id` text PRIMARY KEY NOT NULL,
	`property_id` text NOT NULL,
	`storage_path` text NOT NULL,
	`content_hash` text NOT NULL,
	`caption` text,
	`order` integer NOT NULL,
	`width` integer NOT NULL,
	`height` integer NOT NULL,
	`created_by` text,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE INDEX `photos_property_id_index` ON `photos` (`property_id`,`order`);--> statement-breakpoint
CREATE INDEX `photos_created_by_index` ON `photos` (`created_by`);--> statement-breakpoint
CREATE TABLE `properties` (
	`id` text PRIMARY KEY NOT NULL,
	`name` text NOT NULL,
	`timezone` text NOT NULL,
	`booking_window_months` integer NOT NULL,
	`feed_token` text NOT NULL,
	`created_by` text,
	`updated_at` integer NOT NULL,
	`version` integer DEFAULT 1 NOT NULL,
	`address` text,
	`size_sqm` real,
	`rooms` integer,
	`bedrooms` integer,
	`heating` text,
	`amenities` text DEFAULT '[]' NOT NULL,
	`description` text,
	`check_in_notes` text,
	`check_out_notes` text,
	`house_rules` text,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null
);
--> statement-breakpoint
CREATE UNIQUE INDEX `properties_feed_token_unique` ON `properties` (`feed_token`);--> statement-breakpoint
CREATE INDEX `properties_created_by_index` ON `properties` (`created_by`);--> statement-breakpoint
CREATE TABLE `stays` (
	`id` text PRIMARY KEY NOT NULL,
	`property_id` text NOT NULL,
	`kind` text NOT NULL,
	`start_date` text NOT NULL,
	`end_date` text NOT NULL,
	`guest_email` text,
	`guest_user_id` text,
	`title` text,
	`note` text,
	`source` text DEFAULT 'app' NOT NULL,
	`import_uid` text,
	`created_by` text,
	`updated_at` integer NOT NULL,
	`version` integer DEFAULT 1 NOT NULL,
	FOREIGN KEY (`property_id`) REFERENCES `properties`(`id`) ON UPDATE no action ON DELETE cascade,
	FOREIGN KEY (`guest_user_id`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null,
	FOREIGN KEY (`created_by`) REFERENCES `users`(`id`) ON UPDATE no action ON DELETE set null,
	CONSTRAINT "stays_date_order" CHECK(start_date < end_date)
);
--> statement-breakpoint
CREATE UNIQUE INDEX `stays_property_id_start_date_unique` ON `stays` (`property_id`,`start_date`);--> statement-breakpoint
CREATE INDEX `stays_guest_email_index` ON `stays` (`guest_email`) WHERE guest_email is not null;--> statement-breakpoint
CREATE INDEX `stays_guest_user_id_index` ON `stays` (`guest_user_id`) WHERE guest_user_id is not null;--> statement-breakpoint
CREATE INDEX `stays_created_by_index` ON `stays` (`created_by`);