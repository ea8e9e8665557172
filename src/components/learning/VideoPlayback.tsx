import { useIsFocused } from '@react-navigation/native';
import { useEvent, useEventListener } from 'expo';
import { useVideoPlayer, VideoView } from 'expo-video';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';
import { useSaveVideoProgress } from '@/hooks/learning/useSaveVideoProgress';
import { useKeepActive } from '@/hooks/useKeepActive';
import type { Schemas } from '@/services/api/types';
import { trackPlayback } from '@/services/media/trackPlayback';
import type { AuthorizedSource } from '@/services/platform/MediaServices';

interface VideoPlaybackProps {
  video: Schemas['Video'];
  source: AuthorizedSource;
  startSec: number;
  onError(): void;
}

/** Plays with the platform's own controls, and saves the position as it goes. */
export function VideoPlayback({ video, source, startSec, onError }: VideoPlaybackProps) {
  const player = useVideoPlayer(source);
  const isFocused = useIsFocused();
  const saveProgress = useEffectEvent(useSaveVideoProgress(video));

  useKeepActive(useEvent(player, 'playingChange')?.isPlaying ?? false);
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  useEffect(
    () => trackPlayback(player, startSec, (position) => saveProgress(position)),
    [player, startSec],
  );
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);

  return (
    <VideoView
      player={player}
      contentFit="contain"
      fullscreenOptions={{ enable: true }}
      style={styles.view}
    />
  );
}

const styles = StyleSheet.create({ view: { width: '100%', height: '100%' } });
