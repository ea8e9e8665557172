import type { VideoPlayer } from 'expo-video';

const REPORT_INTERVAL_SEC = 10;

export interface PlaybackPosition {
  positionSec: number;
  furthestPositionSec: number;
}

/**
 * Plays from `startSec` once the player is ready. Reports the position every ten seconds of playback, on a pause,
 * after a seek while paused, and when tracking stops. Returns the function that stops it.
 */
export function trackPlayback(
  player: VideoPlayer,
  startSec: number,
  onPosition: (position: PlaybackPosition) => void,
): () => void {
  let hasStarted = false;
  // Kept here because the player is already released when tracking stops.
  let positionSec = startSec;
  let furthestPositionSec = startSec;
  let reportedSec = startSec;

  function startPlayback() {
    if (hasStarted) return;
    player.currentTime = startSec;
    player.play();
    hasStarted = true;
  }

  function reportPosition() {
    if (positionSec === reportedSec) return;
    reportedSec = positionSec;
    onPosition({ positionSec, furthestPositionSec });
  }

  function recordPosition(currentTime: number, isPlaying: boolean) {
    positionSec = Math.round(currentTime);
    furthestPositionSec = Math.max(furthestPositionSec, positionSec);
    if (!isPlaying || Math.abs(positionSec - reportedSec) >= REPORT_INTERVAL_SEC) reportPosition();
  }

  /** A player that is loading or has failed may read 0, which is not where the person stopped. */
  const hasReliablePosition = () => hasStarted && player.status === 'readyToPlay';

  player.timeUpdateEventInterval = 1;
  const subscriptions = [
    player.addListener('statusChange', ({ status }) => status === 'readyToPlay' && startPlayback()),
    player.addListener('timeUpdate', ({ currentTime }) => {
      if (hasReliablePosition()) recordPosition(currentTime, player.playing);
    }),
    player.addListener('playingChange', ({ isPlaying }) => {
      if (!isPlaying && hasReliablePosition()) recordPosition(player.currentTime, false);
    }),
    player.addListener('playToEnd', () => recordPosition(player.currentTime, false)),
  ];
  if (player.status === 'readyToPlay') startPlayback();

  return () => {
    for (const subscription of subscriptions) subscription.remove();
    reportPosition();
  };
}
