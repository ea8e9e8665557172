import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui/Badge';
import { ItemCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import type { Tone } from '@/theme/colors';
import { translateErrorCode } from '@/utils/errorMessages';
import { joinDetails } from '@/utils/format';

type ImportRow = Schemas['InviteImportRow'];

const edgeTones: Partial<Record<ImportRow['status'], Tone>> = {
  ready: 'success',
  invited: 'success',
  invalid: 'danger',
};

export function ImportRowCard({ row }: { row: ImportRow }) {
  const { t } = useTranslation();
  const { rowNumber, email, displayName, status, role, errors } = row;
  const isSkipped = status === 'existing' || status === 'duplicate' || status === 'former';
  const summary = isSkipped
    ? t(`invites.import.skipReasons.${status}`)
    : joinDetails(role && t(`common.roles.${role}`), row.storeName, row.gradeName, row.courseName);
  return (
    <ItemCard
      edge={edgeTones[status] ?? 'neutral'}
      title={displayName || email || t('invites.import.unnamed')}
      description={displayName && email}
      trailing={<Badge label={t('invites.import.row', { rowNumber })} />}
    >
      {summary !== '' && <Text variant="caption">{summary}</Text>}
      {errors.map((error, index) => (
        <Row key={index} gap={6} align="flex-start">
          <Icon name="alert-circle" size={16} color="error" />
          <Text variant="caption" color="error" fill>
            {translateErrorCode(error)}
          </Text>
        </Row>
      ))}
    </ItemCard>
  );
}
