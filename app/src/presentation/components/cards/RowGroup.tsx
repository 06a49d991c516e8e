import {
  Children,
  isValidElement,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Card } from './Card';
import { Column } from '../Layout';
import { Text } from '../Text';

interface Props extends PropsWithChildren {
  /** In small capitals above the card. */
  label?: string;
  footnote?: string;
}

/** Rows on one card, with a line between them. */
export function RowGroup({ label, footnote, children }: Props): ReactNode {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Column>
      {label ? (
        <Text
          role="heading"
          variant="caption"
          tone="muted"
          style={styles.label}
        >
          {label}
        </Text>
      ) : null}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divided}>
            {row}
          </View>
        ))}
      </Card>
      {footnote ? (
        <Text variant="detail" tone="muted" style={styles.footnote}>
          {footnote}
        </Text>
      ) : null}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  label: {
    marginTop: SPACE.xs,
    marginHorizontal: SPACE.xs,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  card: { gap: 0, paddingVertical: 0 },
  divided: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  footnote: { marginHorizontal: SPACE.xs },
}));
