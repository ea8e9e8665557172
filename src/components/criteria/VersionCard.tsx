import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { WeightBar } from '@/components/ui/WeightBar';
import { useCurrentUser } from '@/contexts/SessionContext';
import type { Schemas } from '@/services/api/types';
import { diffCriteria, type Criterion } from '@/utils/criteria';
import { formatInstantDate, joinDetails } from '@/utils/format';
import { ChangeList } from './ChangeList';

interface VersionCardProps {
  entry: Schemas['CriteriaHistoryEntry'];
  previousCriteria: Criterion[];
  isInUse: boolean;
  /** Absent where the version cannot be restored. */
  onRestore?(): void;
}

export function VersionCard({ entry, previousCriteria, isInUse, onRestore }: VersionCardProps) {
  const { t } = useTranslation();
  const { companyTimeZone } = useCurrentUser();
  const { version, authorName, publishedAt, criteria } = entry;
  return (
    <Card edge={isInUse ? 'success' : undefined}>
      <Row gap={12}>
        <Avatar name={authorName} />
        <Column gap={0} fill>
          <Text role="heading" variant="cardTitle">
            {t('criteria.version', { version })}
          </Text>
          <Text variant="caption" color="secondary">
            {joinDetails(authorName, formatInstantDate(publishedAt, companyTimeZone))}
          </Text>
        </Column>
        {isInUse && <Badge tone="success" label={t('criteria.history.inUse')} />}
      </Row>
      <WeightBar items={criteria} />
      <ChangeList diff={diffCriteria(previousCriteria, criteria)} />
      {onRestore && (
        <Row>
          <Button
            variant="tinted"
            isCompact
            icon="rotate-ccw"
            label={t('criteria.history.restore')}
            accessibilityLabel={t('criteria.history.restoreVersion', { version })}
            onPress={onRestore}
          />
        </Row>
      )}
    </Card>
  );
}
