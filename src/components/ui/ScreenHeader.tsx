import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PaneContext } from '@/contexts/PaneContext';
import { IconButton } from './Button';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** Icon buttons or a badge. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, subtitle, actions }: ScreenHeaderProps) {
  const { t } = useTranslation();
  const { onBack } = use(PaneContext);
  return (
    <Row gap={4} style={styles.header}>
      {onBack && (
        <View style={styles.back}>
          <IconButton icon="chevron-left" label={t('common.back')} onPress={onBack} />
        </View>
      )}
      <Column gap={0} fill>
        <Text role="heading" variant={onBack ? 'heading' : 'title'} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {actions && <Row gap={2}>{actions}</Row>}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 48 },
  back: { marginLeft: -14, marginRight: -4 },
});
