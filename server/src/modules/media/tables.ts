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
import { stores } from '../organization/tables.js';
import { users } from '../users/tables.js';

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
    /** The record that holds the file, such as `post:<id>`. While null, only the uploader reads it. */
    holderId: text(),
    /** Limits the readers of a held file to this store's people and the admins. */
    storeId: uuid(),
    /** Since when nothing has held the file. */
    unheldSince: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.companyId, table.storagePath] }),
    referenceInCompany(table, table.uploaderId, users),
    referenceInCompany(table, table.storeId, stores),
    check('media_files_held', sql`(${table.holderId} is null) <> (${table.unheldSince} is null)`),
    index().on(table.holderId),
    index('media_files_unheld_index')
      .on(table.unheldSince)
      .where(sql`${table.unheldSince} is not null`),
  ],
);

export type MediaFile = typeof mediaFiles.$inferSelect;
export type MediaKind = MediaFile['kind'];
