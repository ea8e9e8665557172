import type { PropsWithChildren } from 'react';
import { radius } from '@/theme/metrics';
import { createThemedStyles } from '@/theme/useColors';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  if (!message) return null;
  return (
    <Row role="alert" gap={6} align="flex-start">
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="caption" color="error" fill>
        {message}
      </Text>
    </Row>
  );
}

/** The label above a control, and its hint or error below. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>) {
  return (
    <Column gap={6}>
      <Text variant="label">{label}</Text>
      {children}
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="caption" color="secondary">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

export const useFieldBoxStyles = createThemedStyles((colors) => ({
  box: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.card,
    borderColor: colors.inputBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent, boxShadow: `0 0 0 1px ${colors.accent}` },
  invalid: { borderColor: colors.danger },
  withButton: { paddingRight: 2 },
}));
