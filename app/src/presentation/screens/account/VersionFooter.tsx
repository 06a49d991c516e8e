import type { ReactNode } from 'react';
import { Column, Logo, Text } from '../../components';
import { ICON } from '../../constants/theme';
import { services } from '../../store';

export function VersionFooter(): ReactNode {
  return (
    <Column gap="xs" align="center">
      <Logo size={ICON.lg} />
      <Text variant="caption" tone="muted">
        Noonwatt {services().deviceInfo.appVersion}
      </Text>
    </Column>
  );
}
