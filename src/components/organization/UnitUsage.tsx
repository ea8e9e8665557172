import { useTranslation } from 'react-i18next';
import { Hint } from '@/components/ui/Banner';
import { FigureCard } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ListGroup, ListRow } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { useConfirm } from '@/contexts/FeedbackContext';
import type { UnitKind } from '@/hooks/organization/useOrganization';
import { useUnitWrites, type UnitDetail } from '@/hooks/organization/useUnits';

const actionStyles = {
  archive: { icon: 'archive', tone: 'warning' },
  restore: { icon: 'rotate-ccw', tone: 'warning' },
  delete: { icon: 'trash-2', tone: 'danger' },
} as const;

interface UnitUsageProps {
  kind: UnitKind;
  unit: UnitDetail;
  onDeleted(): void;
}

/** What refers to the unit, and the actions that this leaves: archive, restore or delete. */
export function UnitUsage({ kind, unit, onDeleted }: UnitUsageProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { setUnitArchived, deleteUnit } = useUnitWrites(kind);

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t('organization.deleteTitle', { name: unit.name }),
      message: t('organization.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed && (await deleteUnit(unit)).status !== 'refused') onDeleted();
  }

  return (
    <Section title={t('organization.usage')}>
      <Row align="stretch">
        <FigureCard label={t('organization.activeUsers')} value={unit.activeUserCount} />
        <FigureCard label={t('organization.disabledUsers')} value={unit.disabledUserCount} />
        <FigureCard label={t('organization.records')} value={unit.recordCount} />
      </Row>
      {unit.allowedActions.length === 0 ? (
        <Hint message={t('organization.inUseHint')} />
      ) : (
        <ListGroup>
          {unit.allowedActions.map((action) => (
            <ListRow
              key={action}
              {...actionStyles[action]}
              title={t(`organization.${action}`)}
              description={t(`organization.${action}Description`)}
              hidesChevron
              onPress={() =>
                action === 'delete'
                  ? confirmAndDelete()
                  : setUnitArchived(unit, action === 'archive')
              }
            />
          ))}
        </ListGroup>
      )}
    </Section>
  );
}
