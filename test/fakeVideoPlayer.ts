import type { VideoPlayerEvents } from 'expo-video';
import { useState } from 'react';

type Listener = (payload: never) => void;

/** The part of expo-video's player that the app uses. A test drives it through `emit`. */
export class FakeVideoPlayer {
  /** The player that was created last. */
  static latest: FakeVideoPlayer;

  status = 'readyToPlay';
  playing = false;
  currentTime = 0;
  private readonly listeners = new Set<{ eventName: string; listener: Listener }>();

  constructor(readonly source: unknown) {
    FakeVideoPlayer.latest = this;
  }

  addListener(eventName: string, listener: Listener) {
    const entry = { eventName, listener };
    this.listeners.add(entry);
    return { remove: () => this.listeners.delete(entry) };
  }

  emit(eventName: keyof VideoPlayerEvents, payload?: object): void {
    for (const entry of this.listeners) {
      if (entry.eventName === eventName) entry.listener(payload as never);
    }
  }

  play(): void {
    this.playing = true;
    this.emit('playingChange', { isPlaying: true });
  }

  pause(): void {
    this.playing = false;
    this.emit('playingChange', { isPlaying: false });
  }

  advanceTo(currentTime: number): void {
    this.currentTime = currentTime;
    this.emit('timeUpdate', { currentTime });
  }
}

export const expoVideoMock = {
  useVideoPlayer: (source: unknown) => useState(() => new FakeVideoPlayer(source))[0],
  VideoView: 'VideoView',
};
