import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/Button';
import { ItemCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useAppNavigation } from '@/navigation/types';
import type { PickedVideo } from '@/services/platform/MediaServices';
import { formatNumber } from '@/utils/format';

const formatMegabytes = (byteCount: number) => formatNumber(byteCount / 1024 ** 2);

interface UploadProgressCardProps {
  video: PickedVideo;
  /** From 0 to 1. */
  fraction: number;
  onCancel(): void;
}

/** A running upload. While it is mounted, leaving the screen asks first, because that aborts the upload. */
export function UploadProgressCard({ video, fraction, onCancel }: UploadProgressCardProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const sizes = {
    sent: formatMegabytes(video.byteCount * fraction),
    total: formatMegabytes(video.byteCount),
  };

  usePreventRemove(true, async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('learning.upload.leaveTitle'),
      message: t('learning.upload.leaveMessage'),
      confirmLabel: t('learning.upload.leave'),
      cancelLabel: t('learning.upload.stay'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  return (
    <ItemCard
      title={video.name}
      description={fraction < 1 ? t('learning.upload.sent', sizes) : t('learning.upload.finishing')}
      leading={<IconTile name="upload-cloud" />}
      trailing={
        <IconButton
          icon="x"
          variant="secondary"
          label={t('learning.upload.cancel')}
          onPress={onCancel}
        />
      }
    >
      <ProgressBar label={t('learning.upload.progress')} fraction={fraction} />
    </ItemCard>
  );
}
