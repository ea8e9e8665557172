import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Hint } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useCriteriaExport } from '@/hooks/criteria/useCriteriaSpreadsheet';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { IntroCard } from './IntroCard';

export function ImportGuide() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { exportCriteria, isExporting } = useCriteriaExport();
  const columns = t('criteria.import.columns', { returnObjects: true });
  const example = t('criteria.import.example', { returnObjects: true });
  const rows = [
    Object.values(columns),
    [example.grade, example.course, example.firstTitle, '60'],
    [example.grade, example.course, example.secondTitle, '40'],
  ];
  return (
    <IntroCard
      icon="file-text"
      title={t('criteria.import.introductionTitle')}
      message={t('criteria.import.introduction')}
    >
      <View style={styles.table}>
        {rows.map((cells, rowIndex) => (
          <Row
            key={rowIndex}
            gap={4}
            style={[styles.row, rowIndex === 0 ? styles.headerRow : styles.dataRow]}
          >
            {cells.map((cell) => (
              <Text
                key={cell}
                variant="caption"
                color={rowIndex === 0 ? 'primary' : 'secondary'}
                fill
              >
                {cell}
              </Text>
            ))}
          </Row>
        ))}
      </View>
      <Hint icon="columns" message={t('criteria.import.optionalColumns')} />
      <Hint icon="percent" message={t('criteria.import.totals')} />
      <Hint icon="repeat" message={t('criteria.import.replaces')} />
      <Button
        variant="tinted"
        icon="download"
        label={t('criteria.import.download')}
        needsConnection
        isLoading={isExporting}
        onPress={exportCriteria}
      />
    </IntroCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.inset,
    borderColor: colors.divider,
  },
  row: { paddingHorizontal: 8, paddingVertical: 10 },
  headerRow: { backgroundColor: colors.inset },
  dataRow: { borderTopWidth: 1, borderColor: colors.divider },
}));
