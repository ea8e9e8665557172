import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Banner } from '@/components/ui/Banner';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { FormTextField } from '@/components/ui/TextField';
import { usePlatform } from '@/contexts/PlatformContext';
import { useSessionManager } from '@/contexts/SessionContext';
import { emailSchema } from '@/forms/fields';
import { useOnlineAction } from '@/hooks/api/useOnlineAction';

export function SignInScreen() {
  const { t } = useTranslation();
  const sessionManager = useSessionManager();
  const { deviceName } = usePlatform();
  const { run, isRunning } = useOnlineAction();
  const form = useForm({
    resolver: zodResolver(z.object({ email: emailSchema, password: z.string().min(1) })),
    defaultValues: { email: '', password: '' },
  });

  const submit = form.handleSubmit((values) =>
    run(async () =>
      sessionManager.signIn(
        await sessionManager.publicApi.request('POST /auth/login', {
          body: { ...values, deviceName },
        }),
      ),
    ),
  );

  return (
    <Screen maxWidth={420}>
      <Column gap={16} justify="center" fill>
        <Column gap={4} align="center">
          <BrandMark />
          <Text role="heading" variant="figure">
            {t('common.appName')}
          </Text>
          <Text color="secondary">{t('auth.tagline')}</Text>
        </Column>
        <FormTextField
          control={form.control}
          name="email"
          icon="mail"
          label={t('auth.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
        />
        <FormTextField
          control={form.control}
          name="password"
          icon="lock"
          label={t('auth.password')}
          secureTextEntry
          autoComplete="current-password"
        />
        <Button label={t('auth.signIn')} needsConnection isLoading={isRunning} onPress={submit} />
        <Banner message={t('auth.inviteOnly')} />
      </Column>
    </Screen>
  );
}
