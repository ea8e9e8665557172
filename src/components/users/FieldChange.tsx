import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';

/** One line, such as "Store  Riverside → Old Town". */
export function FieldChange({ change }: { change: Schemas['AccessChange'] }) {
  const { t } = useTranslation();
  const field = t(`users.fields.${change.field}`);

  function formatValue(value: string | null): string {
    if (value === null) return t('common.none');
    return change.field === 'role' ? t(`common.roles.${value as Schemas['Role']}`) : value;
  }

  const [from, to] = [formatValue(change.from), formatValue(change.to)];
  return (
    <Row
      accessible
      role="group"
      aria-label={t('users.review.change', { field, from, to })}
      align="flex-start"
    >
      <Text color="secondary" style={styles.field}>
        {field}
      </Text>
      <Row wrap gap={4} fill>
        <Text>{from}</Text>
        <Icon name="arrow-right" size={14} />
        <Text variant="label">{to}</Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({ field: { minWidth: 48 } });
