import type { ReactNode } from 'react';
import { Column, Mark, Text } from '../../components';
import { ICON } from '../../constants/theme';
import { useTheme } from '../../hooks';
import { services } from '../../store';

export function VersionFooter(): ReactNode {
  const { colors } = useTheme();
  return (
    <Column gap="xs" align="center">
      <Mark size={ICON.lg} color={colors.outline} />
      <Text variant="caption" tone="muted">
        Noonwatt {services().deviceInfo.appVersion}
      </Text>
    </Column>
  );
}
