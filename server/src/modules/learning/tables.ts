import { sql } from 'drizzle-orm';
import { check, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import {
  declareCompanyKey,
  idColumn,
  instantColumn,
  referenceInCompany,
} from '../../db/columns.js';
import { companies, stores } from '../organization/tables.js';
import { users } from '../users/tables.js';

export const videos = pgTable(
  'videos',
  {
    id: idColumn(),
    companyId: uuid()
      .notNull()
      .references(() => companies.id),
    title: text().notNull(),
    category: text().notNull(),
    description: text().notNull().default(''),
    storagePath: text().notNull(),
    coverPath: text(),
    durationSec: integer().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [declareCompanyKey(table), check('videos_duration', sql`${table.durationSec} > 0`)],
);

export const videoProgress = pgTable(
  'video_progress',
  {
    companyId: uuid().notNull(),
    videoId: uuid().notNull(),
    userId: uuid().notNull(),
    positionSec: integer().notNull(),
    /** When the person was at `positionSec`, which for a queued write is before it arrived. */
    watchedAt: instantColumn().notNull(),
    completedAt: instantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.videoId, table.userId] }),
    referenceInCompany(table, table.videoId, videos).onDelete('cascade'),
    referenceInCompany(table, table.userId, users),
    check('video_progress_position', sql`${table.positionSec} >= 0`),
    index('video_progress_completed_index')
      .on(table.videoId, table.userId)
      .where(sql`${table.completedAt} is not null`),
  ],
);

export const knowledgePosts = pgTable(
  'knowledge_posts',
  {
    id: idColumn(),
    companyId: uuid().notNull(),
    authorId: uuid().notNull(),
    /** A tag for filtering. It never restricts who reads the post. */
    storeId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    photoPaths: text().array().notNull().default([]),
    searchText: text()
      .notNull()
      .generatedAlwaysAs(sql`fold_for_search(title || ' ' || body)`),
    createdAt: instantColumn().notNull(),
    editedAt: instantColumn(),
  },
  (table) => [
    referenceInCompany(table, table.authorId, users),
    referenceInCompany(table, table.storeId, stores),
    index().on(table.companyId, table.createdAt, table.id),
    index().on(table.storeId, table.createdAt, table.id),
    index().using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

export type Video = typeof videos.$inferSelect;
export type KnowledgePost = typeof knowledgePosts.$inferSelect;
