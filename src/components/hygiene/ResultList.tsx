import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { CaptionedText } from '@/components/ui/CaptionedText';
import { Row } from '@/components/ui/Layout';
import { ListGroup } from '@/components/ui/ListGroup';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/services/api/types';
import { formatLimit, formatTemperature } from '@/utils/temperature';

export interface ResultListProps {
  items: Schemas['HygieneItem'][];
  results: Record<string, Partial<Schemas['HygieneResult']>>;
}

export function ResultBadge({ isOk }: { isOk: boolean }) {
  const { t } = useTranslation();
  return isOk ? (
    <Badge label={t('hygiene.ok')} tone="success" icon="check" />
  ) : (
    <Badge label={t('hygiene.ng')} tone="danger" icon="x" />
  );
}

export function ResultList({ items, results }: ResultListProps) {
  const { t } = useTranslation();
  return (
    <Section title={t('hygiene.check.results')}>
      <ListGroup>
        {items.map(({ id, label, temperature }) => {
          const { ok, reading } = results[id] ?? {};
          if (ok === undefined) return null;
          return (
            <Row key={id} gap={12} style={styles.row}>
              <CaptionedText
                variant="body"
                text={label}
                caption={temperature && formatLimit(temperature)}
              />
              {temperature && (
                <Text variant="label" color={ok ? 'primary' : 'error'}>
                  {reading === undefined
                    ? t('hygiene.checklist.noReading')
                    : formatTemperature(reading, temperature.unit)}
                </Text>
              )}
              <ResultBadge isOk={ok} />
            </Row>
          );
        })}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingHorizontal: 16, paddingVertical: 10 },
});
