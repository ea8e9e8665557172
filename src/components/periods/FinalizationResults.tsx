import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RatingBadge } from '@/components/evaluations/RatingBadge';
import { Badge } from '@/components/ui/Badge';
import { Banner } from '@/components/ui/Banner';
import { ItemCard } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { useContentStyle } from '@/components/ui/screenContent';
import type { Schemas } from '@/services/api/types';

/** What happened to each evaluation of a bulk finalization. Put it in a `Screen` with `scrolls={false}`. */
export function FinalizationResults({ results }: { results: Schemas['FinalizationOutcome'][] }) {
  const { t } = useTranslation();
  const contentStyle = useContentStyle();
  const finalizedCount = results.filter(({ outcome }) => outcome === 'finalized').length;
  const isComplete = finalizedCount === results.length;
  return (
    <FlashList
      data={results}
      keyExtractor={({ id }) => id}
      contentContainerStyle={contentStyle}
      ListHeaderComponent={
        <Banner
          tone={isComplete ? 'success' : 'warning'}
          title={t('periods.finalization.finalized', {
            finalizedCount,
            totalCount: results.length,
          })}
          message={t(
            isComplete ? 'periods.finalization.allFinalized' : 'periods.finalization.someSkipped',
          )}
        />
      }
      renderItem={({ item: { userName, outcome, rating } }) => (
        <View style={styles.item}>
          <ItemCard
            title={userName}
            description={t(`periods.finalization.outcomes.${outcome}`)}
            leading={
              <IconTile
                isRound
                name={rating ? 'check' : 'minus'}
                tone={rating ? 'success' : 'warning'}
              />
            }
            trailing={
              rating ? (
                <RatingBadge rating={rating} />
              ) : (
                <Badge label={t('periods.finalization.skipped')} tone="warning" />
              )
            }
          />
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({ item: { paddingTop: 8 } });
