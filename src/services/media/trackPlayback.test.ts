import type { VideoPlayer } from 'expo-video';
import { FakeVideoPlayer } from '../../../test/fakeVideoPlayer';
import { trackPlayback } from './trackPlayback';

function startTracking(startSec: number, status = 'readyToPlay') {
  const player = Object.assign(new FakeVideoPlayer('video.mp4'), { status });
  const onPosition = jest.fn();
  const stopTracking = trackPlayback(player as unknown as VideoPlayer, startSec, onPosition);
  const listPositions = () => onPosition.mock.calls.map(([position]) => position.positionSec);
  return { player, onPosition, stopTracking, listPositions };
}

it('seeks to the start position once the player is ready', () => {
  const { player } = startTracking(40, 'loading');

  player.emit('statusChange', { status: 'readyToPlay' });

  expect(player).toMatchObject({ currentTime: 40, playing: true });
});

it('does not seek again after buffering', () => {
  const { player } = startTracking(40);
  player.advanceTo(55);

  player.emit('statusChange', { status: 'readyToPlay' });

  expect(player.currentTime).toBe(55);
});

it.each(['loading', 'error'])('ignores the position of a player with status %s', (status) => {
  const { player, stopTracking, listPositions } = startTracking(40);
  player.status = status;

  player.advanceTo(0);
  stopTracking();

  expect(listPositions()).toEqual([]);
});

it('reports every ten seconds of playback', () => {
  const { player, listPositions } = startTracking(0);

  for (let second = 1; second <= 25; second++) player.advanceTo(second);

  expect(listPositions()).toEqual([10, 20]);
});

it('reports a pause once', () => {
  const { player, listPositions } = startTracking(0);
  player.advanceTo(4);

  player.pause();
  player.advanceTo(4);

  expect(listPositions()).toEqual([4]);
});

it('reports the last position when tracking stops', () => {
  const { player, stopTracking, listPositions } = startTracking(0);
  player.advanceTo(7);

  stopTracking();

  expect(listPositions()).toEqual([7]);
});

it('reports the end, at which Android turns the player idle', () => {
  const { player, listPositions } = startTracking(95);
  Object.assign(player, { status: 'idle', currentTime: 100 });

  player.emit('playToEnd');

  expect(listPositions()).toEqual([100]);
});

it('keeps the furthest position after a rewind', () => {
  const { player, onPosition } = startTracking(85);
  player.advanceTo(92);

  player.advanceTo(10);

  expect(onPosition).toHaveBeenLastCalledWith({ positionSec: 10, furthestPositionSec: 92 });
});
