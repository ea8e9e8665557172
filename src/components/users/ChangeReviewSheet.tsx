import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconTile } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useCurrentUser } from '@/contexts/SessionContext';
import { findUnitName, unitKinds, useOrganization } from '@/hooks/organization/useOrganization';
import type { UserChange, UserChangeReview } from '@/hooks/users/useUserChange';
import type { Schemas } from '@/services/api/types';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { FieldChange } from './FieldChange';
import { listChangeEffects } from './listChangeEffects';

function listFieldChanges(
  profile: Schemas['UserProfile'],
  change: UserChange,
  organization: Schemas['Organization'] | undefined,
): Schemas['AccessChange'][] {
  const textChanges = (['displayName', 'email', 'role'] as const)
    .filter((field) => field in change)
    .map((field) => ({ field, from: profile[field], to: change[field] ?? null }));
  const unitChanges = unitKinds
    .filter((field) => `${field}Id` in change)
    .map((field) => ({
      field,
      from: profile[`${field}Name`],
      to: findUnitName(organization?.[`${field}s`], change[`${field}Id`]) ?? null,
    }));
  return [...textChanges, ...unitChanges];
}

interface ChangeReviewSheetProps {
  profile: Schemas['UserProfile'];
  review: UserChangeReview;
  isSending: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function ChangeReviewSheet({
  profile,
  review,
  isSending,
  onConfirm,
  onClose,
}: ChangeReviewSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind, change, preview } = review;
  const fieldChanges = listFieldChanges(profile, change, useOrganization().data);
  const effects = preview ? listChangeEffects(review, preview) : [];
  const endsOwnAccess =
    useCurrentUser().id === profile.id && (kind === 'disable' || 'role' in change);
  return (
    <Sheet
      title={t(`users.review.${kind}.title`)}
      subtitle={profile.displayName}
      onClose={onClose}
      footer={
        <>
          <Button label={t('common.cancel')} variant="secondary" onPress={onClose} />
          <Button
            label={t(`users.review.${kind}.confirm`)}
            variant={kind === 'disable' ? 'destructive' : 'primary'}
            fill
            isLoading={isSending}
            onPress={onConfirm}
          />
        </>
      }
    >
      {endsOwnAccess && <Banner tone="danger" message={t('users.review.ownAccount')} />}
      {fieldChanges.length > 0 && (
        <Column gap={8} style={styles.changes}>
          {fieldChanges.map((fieldChange) => (
            <FieldChange key={fieldChange.field} change={fieldChange} />
          ))}
        </Column>
      )}
      {!preview && <Banner tone="warning" icon="wifi-off" message={t('users.review.offline')} />}
      {effects.length > 0 && (
        <Column>
          <Text role="heading" variant="overline" color="secondary">
            {t('users.review.effectsTitle')}
          </Text>
          {effects.map(({ icon, tone, text }) => (
            <Row key={text} gap={12}>
              <IconTile name={icon} tone={tone} size={32} isRound />
              <Text fill>{text}</Text>
            </Row>
          ))}
        </Column>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  changes: { padding: 14, borderRadius: radius.card, backgroundColor: colors.inset },
}));
