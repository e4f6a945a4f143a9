ALTER TABLE `records` ADD `unit_key` text;--> statement-breakpoint
ALTER TABLE `records` ADD `unit_order` text;--> statement-breakpoint
CREATE INDEX `records_by_unit` ON `records` (`unit_key`,`unit_order`) WHERE unit_key is not null;