import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { NewPasswordField } from '@/components/auth/CredentialFields';
import { Introduction } from '@/components/auth/Introduction';
import { InviteHero } from '@/components/auth/InviteHero';
import { LinkFallback } from '@/components/auth/LinkFallback';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { useIncomingLink } from '@/contexts/IncomingLinkContext';
import { acceptInviteFormSchema } from '@/forms/authForms';
import { getNextFieldProps } from '@/forms/nextFieldProps';
import { useAuthAction } from '@/hooks/auth/useAuthAction';
import { isLinkGone, useLinkPreview } from '@/hooks/auth/useLinkPreview';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import type { Schemas } from '@/services/api/types';

function GoneInvite() {
  const { t } = useTranslation();
  const { dismissLink } = useIncomingLink();
  return (
    <AuthScreen>
      <Introduction
        icon="clock"
        tone="warning"
        title={t('auth.accept.goneTitle')}
        message={t('errors.invite_gone')}
      />
      <Banner message={t('auth.accept.goneHint')} />
      <Button label={t('auth.backToSignIn')} onPress={dismissLink} />
    </AuthScreen>
  );
}

function AcceptanceForm({ token, invite }: { token: string; invite: Schemas['InvitePreview'] }) {
  const { t } = useTranslation();
  const { dismissLink } = useIncomingLink();
  const form = useForm({
    resolver: zodResolver(acceptInviteFormSchema),
    defaultValues: { displayName: invite.displayName ?? '', password: '' },
  });
  const { startSession, isRunning, error, errorMessage } = useAuthAction(form);
  const submit = form.handleSubmit((values) =>
    startSession('POST /invites/accept', { token, ...values }),
  );

  if (isLinkGone(error)) return <GoneInvite />;
  return (
    <AuthScreen>
      <InviteHero invite={invite} />
      <Column gap={2}>
        <Text role="heading" variant="section">
          {t('auth.accept.title')}
        </Text>
        <Text color="secondary">{t('auth.accept.signInAs', { email: invite.email })}</Text>
      </Column>
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('auth.accept.name')}
        icon="user"
        autoCapitalize="words"
        autoComplete="name"
        {...getNextFieldProps(form, 'password')}
      />
      <NewPasswordField
        control={form.control}
        name="password"
        label={t('auth.accept.password')}
        onSubmitEditing={() => submit()}
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={t('auth.accept.submit')}
        needsConnection
        isLoading={isRunning}
        onPress={submit}
      />
      <Button label={t('auth.accept.haveAccount')} variant="link" onPress={dismissLink} />
    </AuthScreen>
  );
}

export function AcceptInviteScreen({ token }: { token: string }) {
  const query = useLinkPreview('invite', token);
  useAndroidBack(useIncomingLink().dismissLink);

  if (isLinkGone(query.error)) return <GoneInvite />;
  return query.data ? (
    <AcceptanceForm token={token} invite={query.data} />
  ) : (
    <LinkFallback query={query} />
  );
}
