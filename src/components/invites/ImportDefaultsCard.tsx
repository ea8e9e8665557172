import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { SelectField } from '@/components/ui/SelectField';
import { buildRoleOptions } from '@/components/users/RoleField';
import type { ImportDefaults } from '@/hooks/invites/useInviteImport';
import { buildUnitOptions, useOrganization } from '@/hooks/organization/useOrganization';

interface ImportDefaultsCardProps {
  defaults: ImportDefaults;
  onChange(changes: Partial<ImportDefaults>): void;
}

export function ImportDefaultsCard({ defaults, onChange }: ImportDefaultsCardProps) {
  const { t } = useTranslation();
  const storeOptions = buildUnitOptions(useOrganization().data?.stores);
  return (
    <Card>
      <Row gap={12} align="flex-start" wrap>
        <Column style={styles.field}>
          <SelectField
            label={t('invites.import.defaultRole')}
            options={buildRoleOptions()}
            value={defaults.defaultRole}
            onChange={(defaultRole) => onChange({ defaultRole })}
          />
        </Column>
        <Column style={styles.field}>
          <SelectField
            label={t('invites.import.defaultStore')}
            options={[
              { value: undefined, label: t('invites.import.noDefaultStore') },
              ...storeOptions,
            ]}
            value={defaults.defaultStoreId}
            onChange={(defaultStoreId) => onChange({ defaultStoreId })}
          />
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexBasis: 150 } });
