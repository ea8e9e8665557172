import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner, Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useSessionManager } from '@/contexts/SessionContext';
import { emailFormSchema } from '@/forms/authForms';
import { useAuthAction } from '@/hooks/auth/useAuthAction';
import { EmailField } from './CredentialFields';
import { Introduction, type IntroductionProps } from './Introduction';

interface ResetRequestFormProps {
  introduction: IntroductionProps;
  initialEmail?: string;
}

/** Asks for a reset mail, then says where to look for it. */
export function ResetRequestForm({ introduction, initialEmail = '' }: ResetRequestFormProps) {
  const { t } = useTranslation();
  const { publicApi } = useSessionManager();
  const [sentEmail, setSentEmail] = useState<string>();
  const form = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const { runAction, isRunning, errorMessage } = useAuthAction(form);

  const submit = form.handleSubmit((body) =>
    runAction(async () => {
      await publicApi.request('POST /auth/forgot-password', { body });
      setSentEmail(body.email);
    }),
  );

  if (sentEmail) {
    return (
      <>
        <Introduction
          icon="mail"
          tone="success"
          title={t('auth.forgot.sentTitle')}
          message={t('auth.forgot.sentMessage', { email: sentEmail })}
        />
        <Hint message={t('auth.forgot.sentHint')} />
        <Button
          label={t('auth.forgot.retry')}
          variant="secondary"
          onPress={() => setSentEmail(undefined)}
        />
      </>
    );
  }
  return (
    <>
      <Introduction {...introduction} />
      <EmailField
        control={form.control}
        name="email"
        autoComplete="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Button
        label={t('auth.forgot.submit')}
        needsConnection
        isLoading={isRunning}
        onPress={submit}
      />
    </>
  );
}
