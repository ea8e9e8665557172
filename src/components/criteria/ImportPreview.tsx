import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { Card, ItemCard } from '@/components/ui/Card';
import { useContentStyle } from '@/components/ui/screenContent';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { diffCriteria, getSetName } from '@/utils/criteria';
import { ChangeList } from './ChangeList';
import { FlashList } from '@shopify/flash-list';

type Preview = Schemas['CriteriaImport'];
type ImportedSet = Preview['sets'][number];

const statusTones = { new: 'success', changed: 'info', unchanged: 'neutral' } as const;

function RowErrorCard({
  error: { code, rowNumber, column, value },
}: {
  error: Schemas['CriteriaRowError'];
}) {
  const { t } = useTranslation();
  return (
    <Card edge="danger" style={styles.errorCard}>
      <Text variant="label">{t('criteria.import.row', { rowNumber })}</Text>
      <Text color="secondary">{t(`criteria.import.rowErrors.${code}`, { column, value })}</Text>
    </Card>
  );
}

function ImportedSetCard({ set }: { set: ImportedSet }) {
  const { t } = useTranslation();
  return (
    <ItemCard
      title={getSetName(set)}
      description={t('criteria.criterionCount', { count: set.criteria.length })}
      trailing={
        <Badge label={t(`criteria.import.statuses.${set.status}`)} tone={statusTones[set.status]} />
      }
    >
      {set.status !== 'unchanged' && (
        <ChangeList diff={diffCriteria(set.previousCriteria, set.criteria)} />
      )}
    </ItemCard>
  );
}

export function listChangedSets({ sets }: Preview): ImportedSet[] {
  return sets.filter(({ status }) => status !== 'unchanged');
}

function PreviewSummary({ preview }: { preview: Preview }) {
  const { t } = useTranslation();
  const count = preview.errors.length;
  if (count > 0) {
    return (
      <Banner
        tone="danger"
        title={t('criteria.import.problemTitle', { count })}
        message={t('criteria.import.problemMessage')}
      />
    );
  }
  if (listChangedSets(preview).length === 0)
    return <Banner tone="success" message={t('criteria.import.nothingChanged')} />;
  return <Banner icon="shield" message={t('criteria.import.keepsEvaluations')} />;
}

/** Virtualized, since a file can have an error in each of 20,000 rows. */
export function ImportPreview({ preview }: { preview: Preview }) {
  const unchangedSets = preview.sets.filter(({ status }) => status === 'unchanged');
  return (
    <FlashList
      data={[...preview.errors, ...listChangedSets(preview), ...unchangedSets]}
      contentContainerStyle={useContentStyle()}
      ListHeaderComponent={<PreviewSummary preview={preview} />}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {'rowNumber' in item ? <RowErrorCard error={item} /> : <ImportedSetCard set={item} />}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingTop: 8 },
  errorCard: { gap: 2, paddingVertical: 12 },
});
