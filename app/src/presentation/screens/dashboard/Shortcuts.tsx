import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconBadge, Row, Text } from '../../components';
import { SPACE } from '../../constants/theme';
import { useAppNavigation } from '../../hooks';

const SHORTCUTS = [
  { screen: 'Optimisation', icon: 'auto-fix', tone: 'primary' },
  { screen: 'Savings', icon: 'piggy-bank-outline', tone: 'good' },
  { screen: 'Support', icon: 'lifebuoy', tone: 'warning' },
] as const;

export function Shortcuts(): ReactNode {
  const { navigate } = useAppNavigation();
  return (
    <Row wrap gap="gutter" align="stretch">
      {SHORTCUTS.map(({ screen, icon, tone }) => (
        <Card
          key={screen}
          onPress={() => navigate(screen)}
          style={styles.shortcut}
        >
          <IconBadge icon={icon} tone={tone} />
          <Text variant="label">{screen}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    flexGrow: 1,
    minWidth: 80,
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.xs,
  },
});
