import { Controller, useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PhotoField } from '@/components/media/PhotoField';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { FormTextField } from '@/components/ui/TextField';
import type { VideoFormValues } from '@/forms/videoForm';
import { useVideos } from '@/hooks/learning/useVideos';
import { listCategories } from '@/utils/videos';

function CategoryField({ control }: { control: Control<VideoFormValues> }) {
  const { t } = useTranslation();
  const categories = listCategories(useVideos().videos);
  const { field } = useController({ control, name: 'category' });
  return (
    <Column gap={10}>
      <FormTextField
        control={control}
        name="category"
        label={t('learning.videos.category')}
        placeholder={t('learning.videos.categoryPlaceholder')}
      />
      {categories.length > 0 && (
        <ChipRow>
          {categories.map((name) => (
            <Chip
              key={name}
              label={name}
              isSelected={name === field.value}
              onPress={() => field.onChange(name)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}

/** The fields that a new and an existing video share. */
export function VideoFields({ control }: { control: Control<VideoFormValues> }) {
  const { t } = useTranslation();
  return (
    <>
      <FormTextField control={control} name="title" label={t('learning.title')} />
      <CategoryField control={control} />
      <FormTextField
        control={control}
        name="description"
        label={t('common.optionalLabel', { label: t('learning.videos.description') })}
        multiline
      />
      <Controller
        control={control}
        name="coverPath"
        render={({ field, fieldState }) => (
          <PhotoField
            label={t('common.optionalLabel', { label: t('learning.videos.cover') })}
            hint={t('learning.videos.coverHint')}
            error={fieldState.error?.message}
            maxCount={1}
            value={field.value ? [field.value] : []}
            onChange={([path]) => field.onChange(path ?? null)}
          />
        )}
      />
    </>
  );
}
