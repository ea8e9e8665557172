import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Card } from './Card';
import { Column, Row } from './Layout';

const titleWidths = ['55%', '70%', '45%', '62%', '50%'] as const;

export function Skeleton() {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Column accessible role="progressbar" aria-label={t('common.loading')}>
      {titleWidths.map((width) => (
        <Card key={width}>
          <Row gap={12}>
            <View style={styles.tile} />
            <Column gap={8} fill>
              <View style={[styles.line, { width }]} />
              <View style={[styles.line, styles.shortLine]} />
            </Column>
          </Row>
        </Card>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: { width: 40, height: 40, borderRadius: radius.inset, backgroundColor: colors.inset },
  line: { height: 12, borderRadius: radius.badge, backgroundColor: colors.inset },
  shortLine: { width: '30%' },
}));
