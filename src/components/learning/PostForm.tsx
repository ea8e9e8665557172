import { useState } from 'react';
import { Controller, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/media/PhotoField';
import { Button } from '@/components/ui/Button';
import { DiscardDraftButton } from '@/components/ui/DraftNotice';
import { Screen } from '@/components/ui/Screen';
import { FormSelectField } from '@/components/ui/SelectField';
import { FormTextField } from '@/components/ui/TextField';
import { useToast } from '@/contexts/FeedbackContext';
import { getNextFieldProps } from '@/forms/nextFieldProps';
import { MAX_POST_PHOTO_COUNT, postFormSchema, type PostFormValues } from '@/forms/postForm';
import { useDraft, useDraftForm } from '@/hooks/api/useDraft';
import { useLeaveAfterWrite } from '@/hooks/learning/useLeaveAfterWrite';
import { buildUnitOptions, useOrganization } from '@/hooks/organization/useOrganization';
import { useAppNavigation } from '@/navigation/types';
import type { WriteOutcome } from '@/services/offline/writeTypes';

interface PostFormProps {
  title: string;
  submitLabel: string;
  draftKey: string;
  defaultValues: PostFormValues;
  isSending: boolean;
  onSubmit(values: PostFormValues, form: UseFormReturn<PostFormValues>): Promise<WriteOutcome>;
}

export function PostForm(props: PostFormProps) {
  const { title, submitLabel, draftKey, defaultValues, isSending, onSubmit } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const stores = useOrganization().data?.stores;
  const hasDraft = useDraft(draftKey) !== undefined;
  const form = useDraftForm({ draftKey, schema: postFormSchema, defaultValues });

  const [isSavingPhotos, setIsSavingPhotos] = useState(false);
  const leaveAfterWrite = useLeaveAfterWrite();
  const submit = form.handleSubmit((values) => onSubmit(values, form).then(leaveAfterWrite));

  function leaveWithDraft() {
    showToast(t('learning.posts.draftSaved'));
    navigation.goBack();
  }

  return (
    <Screen
      title={title}
      actions={<DiscardDraftButton draftKey={draftKey} onDiscard={navigation.goBack} />}
      footer={
        <>
          <Button
            fill
            variant="secondary"
            label={t('common.saveDraft')}
            isDisabled={!hasDraft || isSending || isSavingPhotos}
            onPress={leaveWithDraft}
          />
          <Button
            fill
            label={submitLabel}
            isDisabled={isSavingPhotos}
            isLoading={isSending}
            onPress={submit}
          />
        </>
      }
    >
      <FormTextField
        control={form.control}
        name="title"
        label={t('learning.title')}
        placeholder={t('learning.posts.titlePlaceholder')}
        {...getNextFieldProps(form, 'body')}
      />
      <FormTextField
        control={form.control}
        name="body"
        label={t('learning.posts.body')}
        placeholder={t('learning.posts.bodyPlaceholder')}
        multiline
        minHeight={200}
      />
      <Controller
        control={form.control}
        name="photoPaths"
        render={({ field, fieldState }) => (
          <PhotoField
            label={t('common.optionalLabel', { label: t('learning.posts.photos') })}
            hint={t('learning.posts.photosHint', { count: MAX_POST_PHOTO_COUNT })}
            error={fieldState.error?.message}
            maxCount={MAX_POST_PHOTO_COUNT}
            value={field.value}
            onChange={field.onChange}
            onSavingChange={setIsSavingPhotos}
          />
        )}
      />
      <FormSelectField
        control={form.control}
        name="storeId"
        icon="tag"
        label={t('learning.posts.storeTag')}
        hint={t('learning.posts.storeTagHint')}
        options={[
          { value: null, label: t('learning.posts.companyWide') },
          ...buildUnitOptions(stores, defaultValues.storeId),
        ]}
      />
    </Screen>
  );
}
