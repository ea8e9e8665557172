import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { ItemCard } from '@/components/ui/Card';
import { Field } from '@/components/ui/Field';
import { IconTile } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useConfirm } from '@/contexts/FeedbackContext';
import { usePlatform } from '@/contexts/PlatformContext';
import type { useVideoUpload } from '@/hooks/media/useVideoUpload';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useAppNavigation } from '@/navigation/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { formatNumber } from '@/utils/format';

const formatMegabytes = (byteCount: number) => formatNumber(byteCount / 1024 ** 2);

interface VideoUploadFieldProps {
  upload: ReturnType<typeof useVideoUpload>;
  /** Of the file that is already on the server, if there is one. */
  uploadedFileName: string | undefined;
  error: string | undefined;
  onRemove(): void;
}

export function VideoUploadField({
  upload,
  uploadedFileName,
  error,
  onRemove,
}: VideoUploadFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const { openPermissionSettings } = usePlatform().photos;
  const { state } = upload;
  const retryableVideo = state.status === 'failed' && state.video;

  usePreventRemove(state.status === 'uploading', async ({ data }) => {
    const isConfirmed = await confirm({
      title: t('learning.upload.leaveTitle'),
      message: t('learning.upload.leaveMessage'),
      confirmLabel: t('learning.upload.leave'),
      cancelLabel: t('learning.upload.stay'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  function renderFile() {
    if (state.status === 'uploading') {
      const { video, fraction } = state;
      const sizes = {
        sent: formatMegabytes(video.byteCount * fraction),
        total: formatMegabytes(video.byteCount),
      };
      return (
        <ItemCard
          title={video.name}
          description={
            fraction < 1 ? t('learning.upload.sent', sizes) : t('learning.upload.finishing')
          }
          leading={<IconTile name="upload-cloud" />}
          trailing={
            <IconButton
              icon="x"
              variant="secondary"
              label={t('learning.upload.cancel')}
              onPress={upload.cancelUpload}
            />
          }
        >
          <ProgressBar label={t('learning.upload.progress')} fraction={fraction} />
        </ItemCard>
      );
    }
    if (state.status === 'picking') {
      return (
        <ItemCard
          title={t('learning.upload.preparing')}
          leading={<IconTile name="film" />}
          trailing={<ActivityIndicator aria-hidden />}
        />
      );
    }
    if (uploadedFileName !== undefined) {
      return (
        <ItemCard
          title={uploadedFileName}
          description={t('learning.upload.done')}
          leading={<IconTile name="check" tone="success" />}
          trailing={
            <IconButton icon="trash-2" label={t('learning.upload.remove')} onPress={onRemove} />
          }
        />
      );
    }
    return (
      <Touchable disabled={!isOnline} style={styles.picker} onPress={upload.pickVideo}>
        <IconTile
          name={isOnline ? 'upload-cloud' : 'wifi-off'}
          tone={isOnline ? 'info' : 'neutral'}
          size={48}
          isRound
        />
        <Text variant="cardTitle" color={isOnline ? 'accent' : 'secondary'}>
          {t(isOnline ? 'learning.upload.choose' : 'common.needsConnection')}
        </Text>
        <Text variant="caption" color="secondary">
          {t('learning.upload.limits')}
        </Text>
      </Touchable>
    );
  }

  return (
    <Field label={t('learning.videos.video')} error={state.status === 'idle' ? error : undefined}>
      {renderFile()}
      {state.status === 'failed' && (
        <Banner tone="danger" message={state.message}>
          {retryableVideo && (
            <Button
              isCompact
              needsConnection
              variant="secondary"
              label={t('common.retry')}
              onPress={() => upload.uploadVideo(retryableVideo)}
            />
          )}
        </Banner>
      )}
      {state.status === 'permissionRefused' && (
        <Banner tone="warning" message={t('learning.upload.permissionRefused')}>
          <Button
            isCompact
            variant="secondary"
            label={t('media.openSettings')}
            onPress={openPermissionSettings}
          />
        </Banner>
      )}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  picker: {
    alignItems: 'center',
    gap: 6,
    padding: 20,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderRadius: radius.card,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
}));
