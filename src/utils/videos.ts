import type { Schemas } from '@/services/api/types';
import { matchesSearch } from './search';

type Video = Schemas['Video'];

/** A video that was left this close to its end starts again from the beginning. */
const END_MARGIN_SEC = 2;

/** As in 0:42, 12:05 or 1:02:30. */
export function formatPlaybackTime(totalSec: number): string {
  const hours = Math.floor(totalSec / 3600);
  const minutes = Math.floor(totalSec / 60) % 60;
  const pad = (value: number) => String(value).padStart(2, '0');
  return `${hours > 0 ? `${hours}:${pad(minutes)}` : minutes}:${pad(totalSec % 60)}`;
}

export function getResumePositionSec({ progress, durationSec }: Video): number {
  return progress.positionSec >= durationSec - END_MARGIN_SEC ? 0 : progress.positionSec;
}

export function formatRemainingTime({ progress, durationSec }: Video): string {
  return formatPlaybackTime(durationSec - progress.positionSec);
}

export function isInProgress({ progress }: Video): boolean {
  return progress.positionSec > 0 && !progress.completed;
}

/** The most recently watched first. */
export function listVideosInProgress(videos: Video[]): Video[] {
  const getWatchedAt = (video: Video) => Date.parse(video.progress.watchedAt ?? video.createdAt);
  return videos.filter(isInProgress).sort((a, b) => getWatchedAt(b) - getWatchedAt(a));
}

export function listCategories(videos: Video[]): string[] {
  return [...new Set(videos.map((video) => video.category))];
}

/** The uncompleted videos that follow `current` in the library, wrapping around at its end. */
export function listNextVideos(videos: Video[], current: Video): Video[] {
  const index = videos.indexOf(current);
  return [...videos.slice(index + 1), ...videos.slice(0, index)].filter(
    (video) => !video.progress.completed,
  );
}

/** The videos whose title, category and description together contain every word of `search`. */
export function searchVideos(videos: Video[], search: string): Video[] {
  const words = search.split(/\s+/);
  return videos.filter(({ title, category, description }) =>
    words.every((word) => matchesSearch(`${title} ${category} ${description}`, word)),
  );
}
