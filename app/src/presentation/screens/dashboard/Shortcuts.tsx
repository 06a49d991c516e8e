import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card, IconBadge, Row, Text } from '../../components';
import { GUTTER, SPACE } from '../../constants/theme';
import { useAppNavigation } from '../../hooks';

const SHORTCUTS = [
  { screen: 'Optimisation', icon: 'auto-fix', tone: 'primary' },
  { screen: 'Savings', icon: 'piggy-bank-outline', tone: 'good' },
  { screen: 'Support', icon: 'lifebuoy', tone: 'warning' },
] as const;

export function Shortcuts(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <Row wrap gap="none" style={styles.row}>
      {SHORTCUTS.map(({ screen, icon, tone }) => (
        <View key={screen} style={styles.third}>
          <Card onPress={() => navigate(screen)} style={styles.shortcut}>
            <IconBadge icon={icon} tone={tone} />
            <Text variant="label">{screen}</Text>
          </Card>
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { margin: -GUTTER / 2 },
  // Equal thirds, unless large text needs more.
  third: { flexGrow: 1, minWidth: '33.3%', padding: GUTTER / 2 },
  shortcut: {
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
});
