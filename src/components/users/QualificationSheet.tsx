import { useTranslation } from 'react-i18next';
import { FormDateTimeField } from '@/components/ui/DateTimeField';
import { FormTextField } from '@/components/ui/TextField';
import { qualificationFormSchema } from '@/forms/userForms';
import { useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { addDays } from '@/utils/dates';
import { RecordSheet } from './RecordSheet';

interface QualificationSheetProps {
  profile: Schemas['UserProfile'];
  /** Omitted for a new qualification. */
  qualification?: Schemas['Qualification'];
  onClose(): void;
}

export function QualificationSheet({ profile, qualification, onClose }: QualificationSheetProps) {
  const { t } = useTranslation();
  const today = useToday(profile.timeZone);
  const { name = '', obtained = today, expires = null } = qualification ?? {};
  return (
    <RecordSheet
      kind="qualifications"
      user={profile}
      recordId={qualification?.id}
      canDelete
      title={t(qualification ? 'users.qualifications.edit' : 'users.qualifications.add')}
      schema={qualificationFormSchema}
      defaultValues={{ name, obtained, expires }}
      getRecordTitle={(values) => values.name}
      onClose={onClose}
      renderFields={(control) => (
        <>
          <FormTextField
            control={control}
            name="name"
            label={t('users.qualifications.name')}
            placeholder={t('users.qualifications.namePlaceholder')}
          />
          <FormDateTimeField
            control={control}
            name="obtained"
            mode="date"
            label={t('users.qualifications.obtained')}
          />
          <FormDateTimeField
            control={control}
            name="expires"
            mode="date"
            label={t('users.qualifications.expires')}
            hint={t('users.qualifications.expiresHint')}
            optional={{
              emptyLabel: t('users.qualifications.neverExpires'),
              initialValue: addDays(today, 365),
            }}
          />
        </>
      )}
    />
  );
}
