import type { PropsWithChildren, ReactNode } from 'react';
import { Column } from '../Layout';
import { Text } from '../Text';

interface Props extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its hint or mistake below. */
export function FieldFrame({ label, hint, error, children }: Props): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="detail" tone="bad">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="detail" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}
