import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/theme/colors';

interface NoteCardProps {
  /** Says whose text it is. */
  label: string;
  text: string;
  edge: Tone;
}

export function NoteCard({ label, text, edge }: NoteCardProps) {
  return (
    <Card edge={edge}>
      <Column gap={4}>
        <Text variant="caption" color="secondary">
          {label}
        </Text>
        <Text selectable>{text}</Text>
      </Column>
    </Card>
  );
}
