import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useSession } from '@/contexts/SessionContext';
import { useUnsentChanges } from '@/hooks/settings/useUnsentChanges';
import { UnsentChangeCard } from './UnsentChangeCard';

export function UnsentChanges() {
  const { t } = useTranslation();
  const { queue } = useSession();
  const { pending, refused } = useUnsentChanges();
  return (
    <Screen
      title={t('settings.unsent.title')}
      footer={
        pending.length > 0 && (
          <Button
            label={t('settings.unsent.sendNow')}
            fill
            needsConnection
            onPress={() => queue.drain()}
          />
        )
      }
    >
      {refused.length > 0 && (
        <Section title={t('settings.unsent.refused')}>
          {refused.map((write) => (
            <UnsentChangeCard key={write.id} write={write} />
          ))}
        </Section>
      )}
      {pending.length > 0 && (
        <Section title={t('settings.unsent.waiting')}>
          <Hint message={t('settings.unsent.waitingHint')} />
          {pending.map((write) => (
            <UnsentChangeCard key={write.id} write={write} />
          ))}
        </Section>
      )}
      {pending.length + refused.length === 0 && (
        <EmptyState
          icon="check"
          tone="success"
          title={t('settings.unsent.allSent')}
          message={t('settings.unsent.emptyMessage')}
        />
      )}
    </Screen>
  );
}
