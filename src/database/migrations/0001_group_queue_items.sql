DROP INDEX `queue_items_by_record`;--> statement-breakpoint
ALTER TABLE `queue_items` ADD `group_key` text DEFAULT '' NOT NULL;--> statement-breakpoint
ALTER TABLE `queue_items` ADD `point_count` integer DEFAULT 0 NOT NULL;--> statement-breakpoint
UPDATE `queue_items` SET
	`point_count` = coalesce(json_array_length(`operation`, '$.payload.points'), 0),
	`group_key` = CASE
		WHEN `kind` = 'trackPoints.append' THEN `operation` ->> '$.payload.shiftId'
		WHEN `kind` IN ('event.create', 'event.update') THEN `operation` ->> '$.payload.id'
		ELSE `client_id`
	END;--> statement-breakpoint
CREATE INDEX `queue_items_by_group` ON `queue_items` (`user_id`,`group_key`);--> statement-breakpoint
CREATE INDEX `queue_items_by_kind` ON `queue_items` (`kind`);--> statement-breakpoint
CREATE INDEX `queue_items_by_record` ON `queue_items` (`record_id`,`error_code`);