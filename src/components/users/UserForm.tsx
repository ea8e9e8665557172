import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/auth/CredentialFields';
import { UnitField } from '@/components/organization/UnitField';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { Screen } from '@/components/ui/Screen';
import { FormTextField } from '@/components/ui/TextField';
import { useSession } from '@/contexts/SessionContext';
import { pickChangedFields, userFormSchema } from '@/forms/userForms';
import { useDraftForm } from '@/hooks/api/useDraft';
import { getUserDraftKey, useUserChange, type UserChangeReview } from '@/hooks/users/useUserChange';
import type { Schemas } from '@/services/api/types';
import { ChangeReviewSheet } from './ChangeReviewSheet';
import { RoleField } from './RoleField';

const MAX_WIDTH = 560;

interface UserFormProps {
  profile: Schemas['UserProfile'];
  onClose(): void;
}

export function UserForm({ profile, onClose }: UserFormProps) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const draftKey = getUserDraftKey(profile.id);
  const { displayName, email, role, storeId, gradeId, courseId } = profile;
  const savedValues = { displayName, email, role, storeId, gradeId, courseId };
  const form = useDraftForm({
    draftKey,
    schema: userFormSchema,
    defaultValues: { ...savedValues, savedValues },
  });
  const { control } = form;
  const { review, startReview, confirmReview, cancelReview, isPreviewing, isSending } =
    useUserChange(profile, form);

  const submit = form.handleSubmit(async (values) => {
    const change = pickChangedFields(values);
    if (Object.keys(change).length > 0) return startReview('edit', change);
    await drafts.remove(draftKey);
    onClose();
  });

  async function confirmAndClose(confirmedReview: UserChangeReview) {
    if (await confirmReview(confirmedReview)) onClose();
  }

  return (
    <Screen
      title={t('users.access.edit')}
      subtitle={profile.displayName}
      maxWidth={MAX_WIDTH}
      footer={
        <Button label={t('users.edit.review')} fill isLoading={isPreviewing} onPress={submit} />
      }
    >
      <DraftNotice draftKey={draftKey} onDiscard={onClose} />
      <Card>
        <EmailField control={control} name="email" hint={t('users.edit.emailHint')} />
        <FormTextField
          control={control}
          name="displayName"
          icon="user"
          label={t('users.fields.displayName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      </Card>
      <Card>
        <RoleField control={control} name="role" />
        <UnitField control={control} name="storeId" kind="store" savedId={storeId} />
      </Card>
      <Card>
        <UnitField control={control} name="gradeId" kind="grade" savedId={gradeId} />
        <UnitField control={control} name="courseId" kind="course" savedId={courseId} />
        <Hint message={t('users.edit.gradeHint')} />
      </Card>
      {review && (
        <ChangeReviewSheet
          profile={profile}
          review={review}
          isSending={isSending}
          onConfirm={() => confirmAndClose(review)}
          onClose={cancelReview}
        />
      )}
    </Screen>
  );
}
