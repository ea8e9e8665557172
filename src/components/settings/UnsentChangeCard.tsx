import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ItemCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useConfirm } from '@/contexts/FeedbackContext';
import { useCurrentUser, useSession } from '@/contexts/SessionContext';
import type { QueuedWrite, RefusedWrite } from '@/services/offline/writeTypes';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { translateErrorCode } from '@/utils/errorMessages';
import { formatTimeAgo } from '@/utils/format';

const freeTextFields = new Set([
  'name',
  'title',
  'topic',
  'text',
  'body',
  'description',
  'note',
  'notes',
  'comment',
  'reason',
]);

/** The free text in a request body, so that it can be copied even when its form is no longer reachable. */
function listTypedTexts(value: unknown, isFreeText = false): string[] {
  if (typeof value === 'string') return isFreeText && value !== '' ? [value] : [];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([field, child]) =>
    listTypedTexts(child, isFreeText || freeTextFields.has(field)),
  );
}

export function UnsentChangeCard({ write }: { write: QueuedWrite | RefusedWrite }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const confirm = useConfirm();
  const { queue } = useSession();
  const { timeZone } = useCurrentUser();
  const { label } = write;
  const error = 'error' in write ? write.error : undefined;
  const typedTexts = error ? listTypedTexts(write.input.body) : [];

  async function confirmAndDiscard() {
    const isConfirmed = await confirm({
      title: t('settings.unsent.discardTitle'),
      message: t('settings.unsent.discardMessage', { label }),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await queue.discard(write.id);
  }

  const discardButton = (
    <Button
      variant="secondary"
      isCompact
      fill={error !== undefined}
      label={t('common.discard')}
      accessibilityLabel={t('settings.unsent.discardNamed', { label })}
      onPress={confirmAndDiscard}
    />
  );

  return (
    <ItemCard
      title={label}
      description={formatTimeAgo(write.createdAt, timeZone)}
      edge={error ? 'danger' : 'warning'}
      leading={
        <IconTile name={error ? 'alert-circle' : 'clock'} tone={error ? 'danger' : 'warning'} />
      }
      trailing={!error && discardButton}
    >
      {error && (
        <Column>
          <Text color="error">{translateErrorCode(error)}</Text>
          {typedTexts.length > 0 && (
            <Column gap={4} style={styles.typedText}>
              <Text variant="caption" color="secondary">
                {t('settings.unsent.typedText')}
              </Text>
              <Text selectable>{typedTexts.join('\n')}</Text>
            </Column>
          )}
          {write.draft && <Hint icon="edit-3" message={t('settings.unsent.draftKept')} />}
          <Row>
            {discardButton}
            <Button
              variant="tinted"
              isCompact
              fill
              label={t('common.retry')}
              accessibilityLabel={t('settings.unsent.retryNamed', { label })}
              onPress={() => queue.retryRefused(write.id)}
            />
          </Row>
        </Column>
      )}
    </ItemCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  typedText: { padding: 12, borderRadius: radius.inset, backgroundColor: colors.inset },
}));
