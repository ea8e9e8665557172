import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { QueryFallback, type QueryState } from '@/components/ui/QueryView';
import { useIncomingLink } from '@/contexts/IncomingLinkContext';
import { AuthScreen } from './AuthScreen';

/** A link whose preview is loading, or waiting for a connection. */
export function LinkFallback({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation();
  const { dismissLink } = useIncomingLink();
  return (
    <AuthScreen>
      <QueryFallback query={query} />
      <Button label={t('auth.backToSignIn')} variant="link" onPress={dismissLink} />
    </AuthScreen>
  );
}
