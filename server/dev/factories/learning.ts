import { randomUUID } from 'node:crypto';
import type { Context } from '../../src/context.js';
import type { Database } from '../../src/db/client.js';
import { getOnlyRow } from '../../src/db/queries.js';
import { knowledgePosts, videos } from '../../src/modules/learning/tables.js';
import type { Company } from '../../src/modules/organization/tables.js';
import type { User } from '../../src/modules/users/tables.js';
import { insertMediaFiles } from './media.js';
import { FACTORY_INSTANT, generateName } from './organization.js';

/** Inserts the record alone, with no file behind its `storagePath`. */
export async function insertVideo(
  db: Database,
  company: Company,
  values: Partial<typeof videos.$inferInsert> = {},
) {
  const defaults = {
    companyId: company.id,
    title: generateName('Video'),
    category: 'Kitchen',
    storagePath: `${randomUUID()}.mp4`,
    durationSec: 100,
    createdAt: FACTORY_INSTANT,
  };
  return getOnlyRow(
    await db
      .insert(videos)
      .values({ ...defaults, ...values })
      .returning(),
  );
}

/** Stores a 60-second video file that nothing holds, and returns its storage path. */
export async function insertVideoFile(context: Context, uploader: User): Promise<string> {
  const storagePath = `${randomUUID()}.mp4`;
  const content = Buffer.from('video content');
  await insertMediaFiles(context, [{ uploader, storagePath, content, durationSec: 60 }]);
  return storagePath;
}

export async function insertPost(
  db: Database,
  author: User,
  values: Partial<typeof knowledgePosts.$inferInsert> = {},
) {
  const defaults = {
    companyId: author.companyId,
    authorId: author.id,
    title: generateName('Post'),
    body: 'Body',
    createdAt: FACTORY_INSTANT,
  };
  return getOnlyRow(
    await db
      .insert(knowledgePosts)
      .values({ ...defaults, ...values })
      .returning(),
  );
}
