import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { ResetRequestForm } from '@/components/auth/ResetRequestForm';
import { useRouteParams } from '@/navigation/types';

export function ForgotPasswordScreen() {
  const { t } = useTranslation();
  const { email } = useRouteParams<'ForgotPassword'>();
  return (
    <AuthScreen>
      <ResetRequestForm
        initialEmail={email}
        introduction={{
          icon: 'key',
          title: t('auth.forgot.title'),
          message: t('auth.forgot.message'),
        }}
      />
    </AuthScreen>
  );
}
