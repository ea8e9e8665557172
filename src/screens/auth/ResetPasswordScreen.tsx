import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { NewPasswordField } from '@/components/auth/CredentialFields';
import { Introduction } from '@/components/auth/Introduction';
import { LinkFallback } from '@/components/auth/LinkFallback';
import { ResetRequestForm } from '@/components/auth/ResetRequestForm';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useIncomingLink } from '@/contexts/IncomingLinkContext';
import { resetPasswordFormSchema } from '@/forms/authForms';
import { useAuthAction } from '@/hooks/auth/useAuthAction';
import { isLinkGone, useLinkPreview } from '@/hooks/auth/useLinkPreview';
import { useAndroidBack } from '@/hooks/useAndroidBack';

export function ResetPasswordScreen({ token }: { token: string }) {
  const { t } = useTranslation();
  const { dismissLink } = useIncomingLink();
  const query = useLinkPreview('reset', token);
  const form = useForm({
    resolver: zodResolver(resetPasswordFormSchema),
    defaultValues: { password: '' },
  });
  const { startSession, isRunning, error, errorMessage } = useAuthAction(form);
  const submit = form.handleSubmit((values) =>
    startSession('POST /auth/reset-password', { token, ...values }),
  );
  useAndroidBack(dismissLink);

  const signInButton = (
    <Button label={t('auth.backToSignIn')} variant="link" onPress={dismissLink} />
  );
  if (isLinkGone(query.error ?? error)) {
    return (
      <AuthScreen>
        <ResetRequestForm
          initialEmail={query.data?.email}
          introduction={{
            icon: 'clock',
            tone: 'warning',
            title: t('auth.reset.goneTitle'),
            message: t('errors.reset_link_gone'),
          }}
        />
        {signInButton}
      </AuthScreen>
    );
  }
  if (!query.data) return <LinkFallback query={query} />;
  return (
    <AuthScreen>
      <Introduction
        icon="key"
        title={t('auth.reset.title')}
        message={t('auth.reset.message', query.data)}
      />
      <NewPasswordField control={form.control} name="password" onSubmitEditing={() => submit()} />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={t('auth.reset.submit')}
        needsConnection
        isLoading={isRunning}
        onPress={submit}
      />
      <Hint icon="shield" message={t('auth.reset.hint')} />
      {signInButton}
    </AuthScreen>
  );
}
