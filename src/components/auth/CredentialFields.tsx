import { useWatch, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField, type FormBinding, type TextFieldProps } from '@/components/ui/TextField';
import { MIN_PASSWORD_LENGTH } from '@/forms/authForms';

type CredentialFieldProps<Values extends FieldValues, Output> = FormBinding<Values, Output> &
  Partial<TextFieldProps>;

export function EmailField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.email')}
      placeholder={t('auth.emailPlaceholder')}
      icon="mail"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues, Output>(
  props: CredentialFieldProps<Values, Output>,
) {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.password')}
      icon="lock"
      secureTextEntry
      autoCapitalize="none"
      autoCorrect={false}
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
