import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { useToast } from '@/contexts/FeedbackContext';
import { useCurrentUser, useSession } from '@/contexts/SessionContext';
import { changePasswordFormSchema } from '@/forms/authForms';
import { getNextFieldProps } from '@/forms/nextFieldProps';
import { useOnlineAction } from '@/hooks/api/useOnlineAction';
import { useAuthAction } from '@/hooks/auth/useAuthAction';
import { useAppNavigation } from '@/navigation/types';
import { NewPasswordField, PasswordField } from './CredentialFields';

export function ChangePasswordForm({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { api } = useSession();
  const { email } = useCurrentUser();
  const form = useForm({
    resolver: zodResolver(changePasswordFormSchema),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { runAction, isRunning, errorMessage } = useAuthAction(form);
  const resetRequest = useOnlineAction();

  const submit = form.handleSubmit((body) =>
    runAction(async () => {
      await api.request('POST /auth/change-password', { body });
      showToast(t('auth.changePassword.done'));
      // The user may have left while the request was running.
      if (navigation.isFocused()) onClose();
    }),
  );

  async function requestResetLink() {
    await api.request('POST /auth/forgot-password', { body: { email } });
    showToast(t('auth.changePassword.linkSent', { email }));
  }

  return (
    <Screen
      title={t('auth.changePassword.title')}
      subtitle={email}
      footer={
        <Button
          label={t('auth.changePassword.submit')}
          fill
          needsConnection
          isLoading={isRunning}
          onPress={submit}
        />
      }
    >
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Card>
        <PasswordField
          control={form.control}
          name="currentPassword"
          label={t('auth.changePassword.current')}
          {...getNextFieldProps(form, 'password')}
        />
        <NewPasswordField
          control={form.control}
          name="password"
          icon="key"
          onSubmitEditing={() => submit()}
        />
      </Card>
      <Banner icon="shield" message={t('auth.changePassword.hint')} />
      <Button
        label={t('auth.changePassword.forgot')}
        variant="link"
        needsConnection
        isLoading={resetRequest.isRunning}
        onPress={() => resetRequest.run(requestResetLink, { isReadOnly: true })}
      />
    </Screen>
  );
}
