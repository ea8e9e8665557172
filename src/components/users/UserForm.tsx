import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { unitIcons } from '@/components/organization/unitIcons';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { FormSelectField } from '@/components/ui/SelectField';
import { FormTextField } from '@/components/ui/TextField';
import { useSession } from '@/contexts/SessionContext';
import { userFormSchema } from '@/forms/userForms';
import { useDraftForm } from '@/hooks/api/useDraft';
import { buildUnitOptions, useOrganization } from '@/hooks/organization/useOrganization';
import {
  getUserDraftKey,
  pickChangedFields,
  useUserChange,
  type UserChangeReview,
} from '@/hooks/users/useUserChange';
import type { Schemas } from '@/services/api/types';
import { ChangeReviewSheet } from './ChangeReviewSheet';
import { DraftNotice } from './DraftNotice';

const MAX_WIDTH = 560;
const roles = ['staff', 'manager', 'admin'] as const;

export function UserForm({
  profile,
  onClose,
}: {
  profile: Schemas['UserProfile'];
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { drafts } = useSession();
  const organization = useOrganization().data;
  const draftKey = getUserDraftKey(profile.id);
  const { displayName, email, role, storeId, gradeId, courseId } = profile;
  const savedValues = { displayName, email, role, storeId, gradeId, courseId };
  const form = useDraftForm({
    draftKey,
    schema: userFormSchema,
    defaultValues: { ...savedValues, savedValues },
  });
  const { control } = form;
  const selectedRole = useWatch({ control, name: 'role' });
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
      <Section title={t('users.edit.account')}>
        <FormTextField
          control={control}
          name="displayName"
          icon="user"
          label={t('users.fields.displayName')}
          autoCapitalize="words"
          autoCorrect={false}
        />
        <FormTextField
          control={control}
          name="email"
          icon="mail"
          label={t('users.fields.email')}
          hint={t('users.edit.emailHint')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
        />
        <FormSelectField
          control={control}
          name="role"
          icon="shield"
          label={t('common.role')}
          hint={t(`users.edit.roleHints.${selectedRole}`)}
          options={roles.map((value) => ({
            value,
            label: t(`common.roles.${value}`),
            description: t(`users.edit.roleHints.${value}`),
          }))}
        />
      </Section>
      <Section title={t('users.edit.position')}>
        {(['store', 'grade', 'course'] as const).map((kind) => (
          <FormSelectField
            key={kind}
            control={control}
            name={`${kind}Id`}
            icon={unitIcons[kind]}
            label={t(`common.${kind}`)}
            hint={kind === 'course' ? t('users.edit.gradeHint') : undefined}
            options={[
              { value: null, label: t('common.none') },
              ...buildUnitOptions(organization?.[`${kind}s`], profile[`${kind}Id`]),
            ]}
          />
        ))}
      </Section>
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
