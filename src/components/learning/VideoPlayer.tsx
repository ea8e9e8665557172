import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Touchable } from '@/components/ui/Touchable';
import { usePlatform } from '@/contexts/PlatformContext';
import { useSession } from '@/contexts/SessionContext';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { Schemas } from '@/services/api/types';
import { buildMediaSource } from '@/services/media/buildMediaSource';
import type { AuthorizedSource } from '@/services/platform/MediaServices';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatPlaybackTime, getResumePositionSec } from '@/utils/videos';
import { PlayMark, VideoCover } from './VideoCover';
import { VideoPlayback } from './VideoPlayback';

type PlayerState =
  | { status: 'idle' | 'opening' | 'failed' }
  | { status: 'open'; source: AuthorizedSource; startSec: number };

/** Shows the cover, and downloads nothing, until the person presses play. */
export function VideoPlayer({ video }: { video: Schemas['Video'] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { apiUrl, videos } = usePlatform();
  const { token, queryClient } = useSession();
  const isOnline = useIsOnline();
  const [state, setState] = useState<PlayerState>({ status: 'idle' });
  const resumeSec = getResumePositionSec(video);

  function handleFailure() {
    setState({ status: 'failed' });
    // The player reports no HTTP status, so a refetch detects an ended session or a deleted video.
    void queryClient.invalidateQueries();
  }

  function playFrom(startSec: number) {
    setState({ status: 'opening' });
    videos
      .openStream(buildMediaSource(apiUrl, token, `/media/${video.storagePath}`))
      .then((source) => setState({ status: 'open', source, startSec }), handleFailure);
  }

  function getPlayLabel(): string {
    if (resumeSec > 0) return t('learning.videos.resume', { time: formatPlaybackTime(resumeSec) });
    return t(video.progress.completed ? 'learning.videos.replay' : 'learning.videos.play');
  }

  if (state.status === 'open') {
    return (
      <View style={styles.frame}>
        <VideoPlayback
          video={video}
          source={state.source}
          startSec={state.startSec}
          onError={handleFailure}
        />
      </View>
    );
  }
  return (
    <Column>
      <Touchable
        aria-label={t('learning.videos.playNamed', { title: video.title })}
        disabled={!isOnline || state.status === 'opening'}
        onPress={() => playFrom(resumeSec)}
      >
        <VideoCover video={video} size="full" style={styles.frame}>
          <PlayMark size={64} />
        </VideoCover>
      </Touchable>
      {state.status === 'failed' && isOnline && (
        <Banner tone="danger" message={t('learning.videos.failed')} />
      )}
      <Row align="stretch">
        <Button
          fill
          needsConnection
          icon="play"
          label={getPlayLabel()}
          isLoading={state.status === 'opening'}
          onPress={() => playFrom(resumeSec)}
        />
        {resumeSec > 0 && isOnline && (
          <Button
            variant="secondary"
            isCompact
            label={t('learning.videos.startOver')}
            onPress={() => playFrom(0)}
          />
        )}
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    aspectRatio: 16 / 9,
    overflow: 'hidden',
    borderRadius: radius.group,
    backgroundColor: colors.mediaDark,
  },
}));
