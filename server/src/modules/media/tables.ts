import { sql } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantColumn, referenceInCompany } from '../../db/columns.js';
import { users } from '../users/tables.js';

export type HolderType = 'post' | 'video' | 'hygiene_check';
/** Names the record that holds a file. Clients choose record ids, so two types can share one. */
export type HolderId = `${HolderType}:${string}`;

export const mediaKindEnum = pgEnum('media_kind', ['photo', 'video']);

export const mediaFiles = pgTable(
  'media_files',
  {
    companyId: uuid().notNull(),
    storagePath: text().notNull(),
    uploaderId: uuid().notNull(),
    kind: mediaKindEnum().notNull(),
    /** Null for a photo. */
    durationSec: integer(),
    /** While null, only the uploader reads the file. */
    holderId: text().$type<HolderId>(),
    /** Since when nothing has held the file. */
    unheldSince: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.storagePath] }),
    referenceInCompany(table, table.uploaderId, users),
    check('media_files_held', sql`(${table.holderId} is null) <> (${table.unheldSince} is null)`),
    index().on(table.holderId),
    index('media_files_unheld_index')
      .on(table.unheldSince)
      .where(sql`${table.unheldSince} is not null`),
  ],
);

export type MediaFile = typeof mediaFiles.$inferSelect;
export type MediaKind = MediaFile['kind'];
