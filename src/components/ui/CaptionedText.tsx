import type { typography } from '@/theme/metrics';
import { Column } from './Layout';
import { Text } from './Text';

interface CaptionedTextProps {
  text: string;
  caption?: string;
  variant?: keyof typeof typography;
}

/** A line of text with a caption below it. It takes the free width of its row. */
export function CaptionedText({ text, caption, variant = 'label' }: CaptionedTextProps) {
  return (
    <Column gap={2} fill>
      <Text variant={variant}>{text}</Text>
      {caption ? (
        <Text variant="caption" color="secondary">
          {caption}
        </Text>
      ) : null}
    </Column>
  );
}
