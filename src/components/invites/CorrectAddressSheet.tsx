import { useTranslation } from 'react-i18next';
import { EmailField } from '@/components/auth/CredentialFields';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { createAddressFormSchema } from '@/forms/inviteForm';
import { useDraftForm } from '@/hooks/api/useDraft';
import { getAddressDraftKey, useInviteWrites } from '@/hooks/invites/useInviteWrites';
import type { Schemas } from '@/services/api/types';

export function CorrectAddressSheet({
  invite,
  onClose,
}: {
  invite: Schemas['Invite'];
  onClose(): void;
}) {
  const { t } = useTranslation();
  const { correctAddress, isSending } = useInviteWrites();
  const form = useDraftForm({
    draftKey: getAddressDraftKey(invite),
    schema: createAddressFormSchema(invite.email),
    defaultValues: { email: invite.email },
  });

  const submit = form.handleSubmit(async ({ email }) => {
    const outcome = await correctAddress(invite, email, form);
    if (outcome.status !== 'refused') onClose();
  });

  return (
    <Sheet
      title={t('invites.detail.correctAddress')}
      subtitle={invite.displayName}
      onClose={onClose}
      footer={
        <Button
          label={t('invites.detail.correctAddressSubmit')}
          fill
          isLoading={isSending}
          onPress={submit}
        />
      }
    >
      <EmailField
        control={form.control}
        name="email"
        hint={t('invites.detail.correctAddressHint')}
        onSubmitEditing={() => submit()}
      />
    </Sheet>
  );
}
