import type { PropsWithChildren } from 'react';
import { Card } from '@/components/ui/Card';
import { IconTile, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

interface IntroCardProps {
  title: string;
  message: string;
  icon?: IconName;
}

/** Opens a screen with a heading and a short explanation. Children go below it. */
export function IntroCard({ title, message, icon, children }: PropsWithChildren<IntroCardProps>) {
  return (
    <Card>
      {icon && <IconTile name={icon} size={48} isRound />}
      <Column gap={4}>
        <Text role="heading" variant="section">
          {title}
        </Text>
        <Text color="secondary">{message}</Text>
      </Column>
      {children}
    </Card>
  );
}
