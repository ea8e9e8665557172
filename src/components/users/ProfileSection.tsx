import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon, IconTile, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';
import { TOUCH_TARGET } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { RowContainer } from './RowContainer';

interface ProfileSectionProps {
  icon: IconName;
  tone: Tone;
  title: string;
  addAction?: false | { label: string; onPress(): void };
}

export function ProfileSection({
  icon,
  tone,
  title,
  addAction,
  children,
}: PropsWithChildren<ProfileSectionProps>) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <Row gap={12} style={styles.header}>
        <IconTile name={icon} tone={tone} size={36} isRound />
        <Text role="heading" variant="section" fill>
          {title}
        </Text>
        {addAction && <IconButton icon="plus" variant="secondary" {...addAction} />}
      </Row>
      {children}
    </Card>
  );
}

interface ProfileRowProps {
  title: string;
  description: string;
  badge?: ReactNode;
  onPress?(): void;
}

/** A row of a `ProfileSection`, below a divider. Children go under the description. */
export function ProfileRow({
  title,
  description,
  badge,
  onPress,
  children,
}: PropsWithChildren<ProfileRowProps>) {
  const styles = useStyles();
  return (
    <RowContainer style={styles.row} onPress={onPress}>
      <Column gap={2} fill>
        <Row wrap gap={6} justify="space-between">
          <Text variant="label">{title}</Text>
          {badge}
        </Row>
        <Text variant="caption" color="secondary">
          {description}
        </Text>
        {children}
      </Column>
      {onPress && <Icon name="chevron-right" size={18} />}
    </RowContainer>
  );
}

interface ProfileItemsProps<Item> {
  items: Item[];
  /** How many items show until the user asks for all. */
  previewCount: number;
  emptyMessage: string;
  renderItem(item: Item, isLast: boolean): ReactNode;
}

export function ProfileItems<Item extends { id: string }>({
  items,
  previewCount,
  emptyMessage,
  renderItem,
}: ProfileItemsProps<Item>) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, previewCount);
  if (items.length === 0) {
    return (
      <View style={styles.row}>
        <Text color="secondary">{emptyMessage}</Text>
      </View>
    );
  }
  return (
    <>
      {visibleItems.map((item, index) => (
        <View key={item.id}>{renderItem(item, index === visibleItems.length - 1)}</View>
      ))}
      {items.length > previewCount && (
        <View style={styles.divider}>
          <Button
            variant="link"
            label={
              isExpanded
                ? t('users.profile.showFewer')
                : t('users.profile.showAll', { count: items.length })
            }
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => {
  const divider = { borderTopWidth: 1, borderColor: colors.divider };
  return {
    card: { gap: 0, paddingTop: 10, paddingBottom: 4 },
    header: { minHeight: TOUCH_TARGET, marginBottom: 10 },
    divider,
    row: { ...divider, flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 12 },
  };
});
