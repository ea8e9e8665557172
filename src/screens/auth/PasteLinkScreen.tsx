import { zodResolver } from '@hookform/resolvers/zod';
import { getStringAsync } from 'expo-clipboard';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AuthScreen } from '@/components/auth/AuthScreen';
import { Introduction } from '@/components/auth/Introduction';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { FormTextField } from '@/components/ui/TextField';
import { useIncomingLink } from '@/contexts/IncomingLinkContext';
import { pasteLinkFormSchema } from '@/forms/authForms';

export function PasteLinkScreen() {
  const { t } = useTranslation();
  const { openLink } = useIncomingLink();
  const form = useForm({ resolver: zodResolver(pasteLinkFormSchema), defaultValues: { link: '' } });
  const submit = form.handleSubmit(({ link }) => openLink(link));

  async function pasteLink() {
    // A denied paste permission reads as an empty clipboard.
    const text = await getStringAsync().catch(() => '');
    if (text) form.setValue('link', text);
    await submit();
  }

  return (
    <AuthScreen>
      <Introduction icon="link" title={t('auth.paste.title')} message={t('auth.paste.message')} />
      <FormTextField
        control={form.control}
        name="link"
        label={t('auth.paste.label')}
        icon="link"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => submit()}
      />
      <Row gap={12}>
        <Button
          label={t('auth.paste.fromClipboard')}
          variant="secondary"
          icon="clipboard"
          fill
          onPress={pasteLink}
        />
        <Button label={t('auth.paste.submit')} fill onPress={submit} />
      </Row>
      <Hint icon="camera" message={t('auth.paste.qrHint')} />
    </AuthScreen>
  );
}
