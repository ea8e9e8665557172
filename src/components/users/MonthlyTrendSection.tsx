import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Hint } from '@/components/ui/Banner';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TrendChart } from '@/components/ui/TrendChart';
import { useAppNavigation } from '@/navigation/types';
import type { Schemas } from '@/services/api/types';
import { formatMonth, formatScore } from '@/utils/format';
import { ProfileSection } from './ProfileSection';

export function MonthlyTrendSection({ profile }: { profile: Schemas['UserProfile'] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { monthlyScores, monthlyAverage } = profile;
  if (monthlyAverage === null) return null;
  const points = monthlyScores.map(({ month, weightedScore }) => ({
    label: formatMonth(month, 'monthShort'),
    value: weightedScore,
  }));
  return (
    <ProfileSection icon="trending-up" tone="info" title={t('users.evaluations.monthlyTitle')}>
      <Column style={styles.content}>
        <Row accessible align="baseline">
          <Text variant="figure">{formatScore(monthlyAverage)}</Text>
          <Text variant="caption" color="secondary">
            {t('users.evaluations.monthlyAverage')}
          </Text>
        </Row>
        <View>
          <View aria-hidden>
            <TrendChart points={points} />
          </View>
          {/* One transparent button over each month's column of the chart. */}
          <Row gap={0} align="stretch" style={StyleSheet.absoluteFill}>
            {monthlyScores.map(({ month, weightedScore }) =>
              weightedScore === null ? (
                <View key={month} style={styles.month} />
              ) : (
                <Touchable
                  key={month}
                  aria-label={t('users.evaluations.openMonth', {
                    month: formatMonth(month),
                    score: formatScore(weightedScore),
                  })}
                  style={styles.month}
                  onPress={() =>
                    navigation.push('MonthlyEvaluations', { selectedId: `${profile.id}_${month}` })
                  }
                />
              ),
            )}
          </Row>
        </View>
        <Hint message={t('users.evaluations.monthlyHint')} />
      </Column>
    </ProfileSection>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: 12 }, month: { flex: 1 } });
