import { useTranslation } from 'react-i18next';
import { UnitField } from '@/components/organization/UnitField';
import { FormDateTimeField } from '@/components/ui/DateTimeField';
import { FormTextField } from '@/components/ui/TextField';
import { careerEntryFormSchema } from '@/forms/userForms';
import { useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { RecordSheet } from './RecordSheet';

interface CareerEntrySheetProps {
  profile: Schemas['UserProfile'];
  /** Omitted for a new entry. */
  entry?: Schemas['CareerEntry'];
  onClose(): void;
}

export function CareerEntrySheet({ profile, entry, onClose }: CareerEntrySheetProps) {
  const { t } = useTranslation();
  const today = useToday(profile.timeZone);
  const { text = '', from = today, to = null, storeId = profile.storeId } = entry ?? {};
  return (
    <RecordSheet
      kind="career-entries"
      user={profile}
      recordId={entry?.id}
      canDelete
      title={t(entry ? 'users.career.edit' : 'users.career.add')}
      schema={careerEntryFormSchema}
      defaultValues={{ text, from, to, storeId }}
      getRecordTitle={(values) => values.text}
      onClose={onClose}
      renderFields={(control) => (
        <>
          <FormTextField
            control={control}
            name="text"
            label={t('users.career.text')}
            placeholder={t('users.career.textPlaceholder')}
            multiline
            minHeight={72}
          />
          <FormDateTimeField
            control={control}
            name="from"
            mode="date"
            label={t('users.career.from')}
          />
          <FormDateTimeField
            control={control}
            name="to"
            mode="date"
            label={t('users.career.to')}
            optional={{ emptyLabel: t('users.career.noEnd'), initialValue: today }}
          />
          <UnitField control={control} name="storeId" kind="store" savedId={storeId} />
        </>
      )}
    />
  );
}
