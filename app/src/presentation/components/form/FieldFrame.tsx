import {
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { ScreenScrollerContext } from '../screen/ScreenScroller';
import { Text } from '../Text';

interface Props extends PropsWithChildren {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above it, and its hint or mistake below. */
export function FieldFrame({ label, hint, error, children }: Props): ReactNode {
  const invalidFields = useContext(ScreenScrollerContext)?.invalidFields;
  const ref = useRef<View>(null);
  useEffect(() => {
    const frame = ref.current;
    if (!error || !frame) return undefined;
    invalidFields?.add(frame);
    return () => void invalidFields?.delete(frame);
  }, [error, invalidFields]);

  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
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
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: SPACE.xs } });
