import { VideoQueryScreen } from '@/components/learning/VideoQueryScreen';
import { ViewerList } from '@/components/learning/ViewerList';
import { useRouteParams } from '@/navigation/types';

export function VideoViewersScreen() {
  const { videoId } = useRouteParams<'VideoViewers'>();
  return (
    <VideoQueryScreen id={videoId}>{(video) => <ViewerList video={video} />}</VideoQueryScreen>
  );
}
