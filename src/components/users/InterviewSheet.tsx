import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { FormDateTimeField } from '@/components/ui/DateTimeField';
import { FormTextField } from '@/components/ui/TextField';
import { interviewFormSchema } from '@/forms/userForms';
import { useToday } from '@/hooks/useNow';
import type { Schemas } from '@/services/api/types';
import { RecordSheet } from './RecordSheet';

interface InterviewSheetProps {
  profile: Schemas['UserProfile'];
  /** Omitted for a new interview. */
  interview?: Schemas['Interview'];
  onClose(): void;
}

export function InterviewSheet({ profile, interview, onClose }: InterviewSheetProps) {
  const { t } = useTranslation();
  const today = useToday(profile.timeZone);
  const { date = today, topic = '', notes = '' } = interview ?? {};
  return (
    <RecordSheet
      kind="interviews"
      user={profile}
      recordId={interview?.id}
      canDelete={interview?.allowedActions.includes('delete') ?? false}
      title={t(interview ? 'users.interviews.edit' : 'users.interviews.add')}
      schema={interviewFormSchema}
      defaultValues={{ date, topic, notes }}
      getRecordTitle={(values) => values.topic}
      onClose={onClose}
      renderFields={(control) => (
        <>
          <FormDateTimeField
            control={control}
            name="date"
            mode="date"
            label={t('users.interviews.date')}
          />
          <FormTextField
            control={control}
            name="topic"
            label={t('users.interviews.topic')}
            placeholder={t('users.interviews.topicPlaceholder')}
          />
          <FormTextField
            control={control}
            name="notes"
            label={t('users.interviews.notes')}
            placeholder={t('users.interviews.notesPlaceholder')}
            multiline
            minHeight={140}
          />
          <Hint
            icon="lock"
            message={t('users.interviews.privacy', { name: profile.displayName })}
          />
        </>
      )}
    />
  );
}
