import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { VideoFields } from '@/components/learning/VideoFields';
import { VideoQueryScreen } from '@/components/learning/VideoQueryScreen';
import { VideoUploadField } from '@/components/learning/VideoUploadField';
import { Button } from '@/components/ui/Button';
import { DiscardDraftButton } from '@/components/ui/DraftNotice';
import { Screen } from '@/components/ui/Screen';
import { videoFormSchema } from '@/forms/videoForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import { useLeaveAfterWrite } from '@/hooks/learning/useLeaveAfterWrite';
import { getVideoDraftKey, useVideoWrites } from '@/hooks/learning/useVideos';
import { useVideoUpload } from '@/hooks/media/useVideoUpload';
import { useAppNavigation, useRouteParams } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';

export function NewVideoScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const leaveAfterWrite = useLeaveAfterWrite();
  const { createVideo, isSending } = useVideoWrites();
  const draftKey = getVideoDraftKey();
  const form = useDraftForm({
    draftKey,
    schema: videoFormSchema,
    defaultValues: {
      storagePath: '',
      fileName: '',
      title: '',
      category: '',
      description: '',
      coverPath: null,
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'storagePath' });
  const [capturedCoverPath, setCapturedCoverPath] = useState<string>();
  const upload = useVideoUpload({
    onUploaded(storagePath, fileName) {
      form.setValue('fileName', fileName);
      field.onChange(storagePath);
    },
    onCover(path) {
      setCapturedCoverPath(path);
      if (form.getValues('coverPath') === null) form.setValue('coverPath', path);
    },
  });
  const isUploading = upload.state.status === 'uploading';
  const publish = form.handleSubmit((values) => createVideo(values, form).then(leaveAfterWrite));

  function removeVideo() {
    field.onChange('');
    // A cover that the admin chose is kept.
    if (form.getValues('coverPath') === capturedCoverPath) form.setValue('coverPath', null);
  }

  return (
    <Screen
      title={t('learning.videos.add')}
      actions={
        !isUploading && <DiscardDraftButton draftKey={draftKey} onDiscard={navigation.goBack} />
      }
      footer={
        <Button
          fill
          label={t('learning.publish')}
          isDisabled={isUploading}
          isLoading={isSending}
          onPress={publish}
        />
      }
    >
      <VideoUploadField
        upload={upload}
        uploadedFileName={field.value ? form.getValues('fileName') : undefined}
        error={fieldState.error?.message}
        onRemove={removeVideo}
      />
      <VideoFields control={form.control} />
    </Screen>
  );
}

function EditVideoForm({ video }: { video: Schemas['Video'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const leaveAfterWrite = useLeaveAfterWrite();
  const { updateVideo, isSending } = useVideoWrites();
  const { id, storagePath, title, category, description, coverPath } = video;
  const draftKey = getVideoDraftKey(id);
  const form = useDraftForm({
    draftKey,
    schema: videoFormSchema,
    defaultValues: { storagePath, fileName: '', title, category, description, coverPath },
  });
  const save = form.handleSubmit((values) => updateVideo(id, values, form).then(leaveAfterWrite));

  return (
    <Screen
      title={t('learning.videos.edit')}
      actions={<DiscardDraftButton draftKey={draftKey} onDiscard={navigation.goBack} />}
      footer={<Button fill label={t('common.save')} isLoading={isSending} onPress={save} />}
    >
      <VideoFields control={form.control} />
    </Screen>
  );
}

export function EditVideoScreen() {
  const { videoId } = useRouteParams<'EditVideo'>();
  return (
    <VideoQueryScreen id={videoId}>
      {(video) => <EditVideoForm key={video.id} video={video} />}
    </VideoQueryScreen>
  );
}
