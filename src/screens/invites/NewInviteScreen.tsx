import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Introduction } from '@/components/auth/Introduction';
import { INVITE_FORM_MAX_WIDTH, InviteForm } from '@/components/invites/InviteForm';
import { InviteLinkPanel } from '@/components/invites/InviteLinkPanel';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';

type Step =
  { name: 'form'; storeId: string | null } | { name: 'sent'; invite: Schemas['CreatedInvite'] };

export function NewInviteScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [step, setStep] = useState<Step>({ name: 'form', storeId: null });

  if (step.name === 'form') {
    return (
      <InviteForm
        initialStoreId={step.storeId}
        onInvited={(invite) => setStep({ name: 'sent', invite })}
      />
    );
  }

  const { displayName: name, email, storeId, inviteUrl } = step.invite;
  return (
    <Screen
      title={t('invites.form.title')}
      maxWidth={INVITE_FORM_MAX_WIDTH}
      footer={
        <>
          <Button
            label={t('invites.form.another')}
            variant="secondary"
            fill
            // The store is kept, because people are usually invited one store at a time.
            onPress={() => setStep({ name: 'form', storeId })}
          />
          <Button label={t('common.done')} fill onPress={() => navigation.goBack()} />
        </>
      }
    >
      <Introduction
        icon="check"
        tone="success"
        title={t('invites.form.sentTitle', { name })}
        message={t('invites.form.sentMessage', { email })}
      />
      <Card>
        <InviteLinkPanel inviteUrl={inviteUrl} name={name} />
      </Card>
    </Screen>
  );
}
