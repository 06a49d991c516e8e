import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../../components';

interface Props extends ComponentProps<typeof Column> {
  isLoading: boolean;
}

/** Holds the place of what is on its way with what was there, faded and inert. */
export function DimmedWhile({ isLoading, ...column }: Props): ReactNode {
  return (
    <Column
      aria-busy={isLoading}
      style={isLoading && styles.dimmed}
      {...column}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.35, pointerEvents: 'none' },
});
