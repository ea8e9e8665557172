import { buildProgress, buildVideo } from '../../test/factories/learning';
import { formatPlaybackTime, getResumePositionSec, listNextVideos, searchVideos } from './videos';

it.each([
  [0, '0:00'],
  [59, '0:59'],
  [725, '12:05'],
  [3750, '1:02:30'],
])('formats %i seconds as %s', (totalSec, expected) => {
  expect(formatPlaybackTime(totalSec)).toBe(expected);
});

it.each([
  [97, 97],
  [98, 0],
])('resumes a 100-second video that was left at %i from %i', (positionSec, expected) => {
  expect(getResumePositionSec(buildVideo({ progress: buildProgress(positionSec) }))).toBe(expected);
});

it('suggests the uncompleted videos after the current one, wrapping around', () => {
  const first = buildVideo({ id: 'first' });
  const current = buildVideo({ id: 'current' });
  const completed = buildVideo({ id: 'completed', progress: buildProgress(100, true) });
  const last = buildVideo({ id: 'last' });

  expect(listNextVideos([first, current, completed, last], current)).toEqual([last, first]);
});

it.each([
  ['creme brulee', 1],
  ['kitchen CRÈME', 1],
  ['crème steak', 0],
])('searching for %s finds %i videos', (search, expectedCount) => {
  const videos = [buildVideo({ title: 'Crème brûlée', category: 'Kitchen' })];

  expect(searchVideos(videos, search)).toHaveLength(expectedCount);
});
