import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { inviteFormSchema } from '@/forms/inviteForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import { NEW_INVITE_DRAFT_KEY, useInviteLinks } from '@/hooks/invites/useInviteLinks';
import { buildUnitOptions, useOrganization } from '@/hooks/organization/useOrganization';
import type { Schemas } from '@/services/api/types';
import { playTapHaptic } from '@/utils/haptics';
import { InviteFields } from './InviteFields';

export const INVITE_FORM_MAX_WIDTH = 560;

interface InviteFormProps {
  initialStoreId: string | null;
  onInvited(invite: Schemas['CreatedInvite']): void;
}

export function InviteForm({ initialStoreId, onInvited }: InviteFormProps) {
  const { t } = useTranslation();
  const organizationQuery = useOrganization();
  const { createInvite, isRunning } = useInviteLinks();
  const form = useDraftForm({
    draftKey: NEW_INVITE_DRAFT_KEY,
    schema: inviteFormSchema,
    defaultValues: {
      email: '',
      displayName: '',
      role: 'staff',
      storeId: initialStoreId,
      gradeId: null,
      courseId: null,
    },
  });

  // Not a default value, because the first store can be added while this form stays mounted.
  const storeOptions = buildUnitOptions(organizationQuery.data?.stores);
  const onlyStoreId = storeOptions.length === 1 ? storeOptions[0]?.value : undefined;
  useEffect(() => {
    if (onlyStoreId && form.getValues('role') !== 'admin') form.setValue('storeId', onlyStoreId);
  }, [form, onlyStoreId]);

  const submit = form.handleSubmit(async (values) => {
    const invite = await createInvite(values, form);
    if (!invite) return;
    playTapHaptic();
    onInvited(invite);
  });

  return (
    <Screen
      title={t('invites.form.title')}
      subtitle={t('invites.form.subtitle')}
      maxWidth={INVITE_FORM_MAX_WIDTH}
      footer={
        <Button
          label={t('invites.form.submit')}
          icon="send"
          fill
          needsConnection
          isLoading={isRunning}
          onPress={submit}
        />
      }
    >
      <QueryView query={organizationQuery}>
        {() => <InviteFields control={form.control} hasStores={storeOptions.length > 0} />}
      </QueryView>
    </Screen>
  );
}
