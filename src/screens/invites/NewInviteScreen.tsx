import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Introduction } from '@/components/auth/AuthScreen';
import { InviteFormFields } from '@/components/invites/InviteFormFields';
import { InviteLinkPanel } from '@/components/invites/InviteLinkPanel';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import { inviteFormSchema, type InviteFormValues } from '@/forms/inviteForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import { useInviteLinkRequests } from '@/hooks/invites/useInviteWrites';
import { buildUnitOptions, useOrganization } from '@/hooks/organization/useOrganization';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { playTapHaptic } from '@/utils/haptics';

const MAX_WIDTH = 560;

const emptyValues: InviteFormValues = {
  email: '',
  displayName: '',
  role: 'staff',
  storeId: null,
  gradeId: null,
  courseId: null,
};

export function NewInviteScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const organizationQuery = useOrganization();
  const { createInvite, isRunning } = useInviteLinkRequests();
  const [invite, setInvite] = useState<Schemas['CreatedInvite']>();
  const form = useDraftForm({
    draftKey: 'invite:new',
    schema: inviteFormSchema,
    defaultValues: emptyValues,
  });

  const storeOptions = buildUnitOptions(organizationQuery.data?.stores);
  const onlyStoreId = storeOptions.length === 1 ? storeOptions[0]?.value : undefined;
  useEffect(() => {
    if (onlyStoreId && form.getValues('role') !== 'admin') form.setValue('storeId', onlyStoreId);
  }, [form, onlyStoreId]);

  const submit = form.handleSubmit(async (values) => {
    const createdInvite = await createInvite(values, form);
    if (!createdInvite) return;
    playTapHaptic();
    // The store stays, because hires usually come a store at a time.
    form.reset({ ...emptyValues, storeId: values.storeId });
    setInvite(createdInvite);
  });

  if (invite) {
    return (
      <Screen
        title={t('invites.form.title')}
        maxWidth={MAX_WIDTH}
        scrollKey={invite.id}
        footer={
          <>
            <Button
              label={t('invites.form.another')}
              variant="secondary"
              fill
              onPress={() => setInvite(undefined)}
            />
            <Button label={t('common.done')} fill onPress={() => navigation.goBack()} />
          </>
        }
      >
        <Introduction
          icon="check"
          tone="success"
          title={t('invites.form.sentTitle', { name: invite.displayName })}
          message={t('invites.form.sentMessage', { email: invite.email })}
        />
        <Card>
          <InviteLinkPanel inviteUrl={invite.inviteUrl} name={invite.displayName} />
        </Card>
      </Screen>
    );
  }

  return (
    <Screen
      title={t('invites.form.title')}
      subtitle={t('invites.form.subtitle')}
      maxWidth={MAX_WIDTH}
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
        {(organization) => (
          <InviteFormFields
            control={form.control}
            organization={organization}
            onAddStore={() => navigation.navigate('Stores')}
          />
        )}
      </QueryView>
    </Screen>
  );
}
