import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Context } from '../../src/context.js';
import { DAY_MS, HOUR_MS } from '../../src/dates.js';
import {
  knowledgePosts,
  videoProgress,
  videos,
  type Video,
} from '../../src/modules/learning/tables.js';
import type { HolderId } from '../../src/modules/media/tables.js';
import type { User } from '../../src/modules/users/tables.js';
import { generatePhotoPath, insertMediaFiles, type NewMediaFile } from '../factories/media.js';
import { demoPosts, demoVideos } from './learning-content.js';
import type { DemoCompany } from './organization.js';

/** How much of each video the demo logins have watched, in the order of `demoVideos`. */
const watchedFractionsByLogin = {
  mina: [1, 0.4, 0, 0.65, 0, 0],
  sam: [1, 1, 1, 0, 1, 0.5],
  alex: [1, 1, 0.3, 0, 0, 0],
};
const otherWatchedFractions = [1, 1, 0, 1, 0.5, 1, 0];

export function readDemoAsset(fileName: string): Buffer {
  return readFileSync(new URL(`media/${fileName}`, import.meta.url));
}

function buildPhoto(uploader: User, holderId: HolderId, asset: string): NewMediaFile {
  const content = readDemoAsset(`${asset}.jpg`);
  return { uploader, holderId, storagePath: generatePhotoPath(), content };
}

async function seedVideos(context: Context, demo: DemoCompany): Promise<Video[]> {
  const uploader = demo.getUser('alex');
  const files: NewMediaFile[] = [];
  const rows = demoVideos.map(({ asset, ...video }, index) => {
    const id = randomUUID();
    const holderId = `video:${id}` as const;
    const storagePath = `${id}.mp4`;
    const content = readDemoAsset(`${asset}.mp4`);
    const cover = buildPhoto(uploader, holderId, asset);
    files.push(cover, { uploader, holderId, storagePath, content, durationSec: video.durationSec });
    return {
      ...video,
      id,
      companyId: demo.company.id,
      storagePath,
      coverPath: cover.storagePath,
      createdAt: new Date(context.now.getTime() - (90 - index * 7) * DAY_MS),
    };
  });
  await insertMediaFiles(context, files);
  await context.db.insert(videos).values(rows);
  return rows;
}

async function seedProgress({ db, now }: Context, demo: DemoCompany, videoRows: Video[]) {
  const fractionsByUserId = new Map(
    Object.entries(watchedFractionsByLogin).map(([login, fractions]) => [
      demo.getUser(login).id,
      fractions,
    ]),
  );
  const activeUsers = demo.users.filter((user) => user.status === 'active');
  const rows = activeUsers.flatMap((user, userIndex) =>
    videoRows.flatMap((video, videoIndex) => {
      const fraction =
        fractionsByUserId.get(user.id)?.[videoIndex] ??
        otherWatchedFractions[(userIndex + videoIndex * 3) % otherWatchedFractions.length];
      if (!fraction) return [];
      const watchedAt = new Date(now.getTime() - (1 + videoIndex + (userIndex % 20)) * DAY_MS);
      return {
        companyId: demo.company.id,
        videoId: video.id,
        userId: user.id,
        positionSec: Math.floor(video.durationSec * fraction),
        watchedAt,
        completedAt: fraction === 1 ? watchedAt : null,
      };
    }),
  );
  await db.insert(videoProgress).values(rows);
}

async function seedPosts(context: Context, demo: DemoCompany): Promise<void> {
  const files: NewMediaFile[] = [];
  const rows = demoPosts.map(({ title, body, ...post }) => {
    const id = randomUUID();
    const author = demo.getUser(post.author);
    const photos = post.photos.map((asset) => buildPhoto(author, `post:${id}`, asset));
    files.push(...photos);
    return {
      id,
      companyId: demo.company.id,
      authorId: author.id,
      storeId: post.hasStoreTag ? author.storeId : null,
      title,
      body,
      photoPaths: photos.map((photo) => photo.storagePath),
      createdAt: new Date(context.now.getTime() - post.ageHours * HOUR_MS),
    };
  });
  await insertMediaFiles(context, files);
  await context.db.insert(knowledgePosts).values(rows);
}

export async function seedLearning(context: Context, demo: DemoCompany): Promise<void> {
  await seedProgress(context, demo, await seedVideos(context, demo));
  await seedPosts(context, demo);
}
