import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { EmailField, PasswordField } from '@/components/auth/CredentialFields';
import { ActionSheet } from '@/components/ui/ActionSheet';
import { Banner } from '@/components/ui/Banner';
import { BrandMark } from '@/components/ui/BrandMark';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSessionManager } from '@/contexts/SessionContext';
import { signInFormSchema } from '@/forms/authForms';
import { getNextFieldProps } from '@/forms/nextFieldProps';
import { useAuthAction } from '@/hooks/auth/useAuthAction';
import { useAppNavigation } from '@/navigation/types';
import type { ApiError } from '@/services/api/ApiError';
import type { Schemas } from '@/services/api/types';
import { getErrorMessage } from '@/utils/errorMessages';

const fieldsByErrorCode: Record<string, 'email' | 'password'> = {
  account_not_found: 'email',
  wrong_credentials: 'password',
};

export function SignInScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const wasEndedByServer = useStore(
    useSessionManager().state,
    (state) => state.status === 'signedOut' && state.wasEndedByServer,
  );
  const [companies, setCompanies] = useState<Schemas['NamedReference'][]>();
  const form = useForm({
    resolver: zodResolver(signInFormSchema),
    defaultValues: { email: '', password: '' },
  });

  function handleError(error: ApiError): boolean {
    if (error.code === 'company_choice_required') {
      setCompanies(error.details?.companies as Schemas['NamedReference'][]);
      return true;
    }
    const field = fieldsByErrorCode[error.code];
    if (field) form.setError(field, { message: getErrorMessage(error) }, { shouldFocus: true });
    return field !== undefined;
  }

  const { startSession, isRunning, errorMessage } = useAuthAction(form, handleError);
  const submit = (companyId?: string) =>
    form.handleSubmit((values) => startSession('POST /auth/login', { ...values, companyId }))();

  return (
    <AuthScreen>
      <Column gap={12} align="center" style={styles.brand}>
        <BrandMark />
        <Column gap={2} align="center">
          <Text role="heading" variant="figure">
            {t('common.appName')}
          </Text>
          <Text variant="reading" color="secondary" align="center">
            {t('auth.signIn.tagline')}
          </Text>
        </Column>
      </Column>
      {wasEndedByServer && (
        <Banner
          tone="warning"
          icon="log-out"
          title={t('auth.signIn.endedTitle')}
          message={t('auth.signIn.endedMessage')}
        />
      )}
      <EmailField
        control={form.control}
        name="email"
        autoComplete="username"
        {...getNextFieldProps(form, 'password')}
      />
      <Column gap={0}>
        <PasswordField control={form.control} name="password" onSubmitEditing={() => submit()} />
        <Row justify="flex-end" style={styles.forgot}>
          <Button
            label={t('auth.signIn.forgotPassword')}
            variant="link"
            onPress={() =>
              navigation.navigate('ForgotPassword', { email: form.getValues('email') })
            }
          />
        </Row>
      </Column>
      {errorMessage && <Banner tone="danger" message={errorMessage} />}
      <Column>
        <Button
          label={t('auth.signIn.submit')}
          needsConnection
          isLoading={isRunning}
          onPress={submit}
        />
        <Button
          label={t('auth.signIn.haveInvite')}
          variant="secondary"
          icon="link"
          onPress={() => navigation.navigate('PasteLink')}
        />
      </Column>
      <Banner icon="shield" message={t('auth.signIn.inviteOnly')} />
      {companies && (
        <ActionSheet
          title={t('auth.signIn.chooseCompany')}
          subtitle={t('auth.signIn.chooseCompanyHint')}
          actions={companies.map(({ id, name }) => ({
            title: name,
            icon: 'briefcase',
            onPress: () => submit(id),
          }))}
          onClose={() => setCompanies(undefined)}
        />
      )}
    </AuthScreen>
  );
}

const styles = StyleSheet.create({
  brand: { marginBottom: 12 },
  // The link's touch target already provides the space below it.
  forgot: { marginBottom: -8 },
});
