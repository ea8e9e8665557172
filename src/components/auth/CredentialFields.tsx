import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormBinding, type TextFieldProps } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH } from '@/forms/authForms';
import { useDeviceSettings } from '@/services/deviceSettings';

type CredentialFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Partial<TextFieldProps>;

/** On a shared tablet, autofill would offer one person's address and password to the next. */
function CredentialField<Values extends FieldValues, Output>({
  autoComplete = 'off',
  ...props
}: FormBinding<Values, Output> & TextFieldProps) {
  const isSharedTablet = useDeviceSettings((settings) => settings.isSharedTablet);
  return (
    <FormTextField
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isSharedTablet ? 'off' : autoComplete}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <CredentialField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="mail"
      inputMode="email"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <CredentialField
      label={t('auth.password')}
      icon="lock"
      secureTextEntry
      autoComplete="current-password"
      enterKeyHint="go"
      {...props}
    />
  );
}

/** Counts down to the minimum length as the user types. */
export function NewPasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  const password: string = useWatch({ control: props.control, name: props.name });

  function getHint() {
    const remainingCount = MIN_PASSWORD_LENGTH - password.length;
    if (password === '') return t('auth.newPassword.rule', { count: MIN_PASSWORD_LENGTH });
    return remainingCount > 0
      ? t('auth.newPassword.remaining', { count: remainingCount })
      : t('auth.newPassword.longEnough');
  }

  return (
    <PasswordField
      label={t('auth.newPassword.label')}
      hint={getHint()}
      autoComplete="new-password"
      passwordRules={`minlength: ${MIN_PASSWORD_LENGTH};`}
      {...props}
    />
  );
}
