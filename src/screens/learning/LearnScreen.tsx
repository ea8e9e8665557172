import { useTranslation } from 'react-i18next';
import { LearnList } from '@/components/learning/LearnList';
import { PostReader } from '@/components/learning/PostReader';
import { POST_PREFIX, VIDEO_PREFIX } from '@/components/learning/selection';
import { VideoDetail } from '@/components/learning/VideoDetail';
import { ListDetail, type DetailProps } from '@/navigation/ListDetail';

function renderDetail({ id, onSelect, onClose }: DetailProps) {
  if (id.startsWith(POST_PREFIX))
    return <PostReader id={id.replace(POST_PREFIX, '')} onClose={onClose} />;
  return (
    <VideoDetail
      id={id.replace(VIDEO_PREFIX, '')}
      onSelect={(videoId) => onSelect(VIDEO_PREFIX + videoId)}
      onClose={onClose}
    />
  );
}

export function LearnScreen() {
  const { t } = useTranslation();
  return (
    <ListDetail
      listShare={0.33}
      renderList={(selection) => <LearnList {...selection} />}
      renderDetail={renderDetail}
      placeholder={{
        icon: 'play-circle',
        title: t('learning.selectTitle'),
        message: t('learning.selectMessage'),
      }}
    />
  );
}
