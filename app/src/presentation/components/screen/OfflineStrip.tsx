import type { Site } from '@noonwatt/core/contract';
import type { Instant } from '@noonwatt/core/time';
import { type ReactNode, useContext } from 'react';
import { SPACE } from '../../constants/theme';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import { themedStyles } from '../../hooks/useTheme';
import { SiteContext } from '../../providers/SiteContext';
import { useIsReachable } from '../../hooks/useIsReachable';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Text } from '../Text';

function LastUpdated({ site, at }: { site: Site; at: Instant }): ReactNode {
  const format = useFormats(site);
  const now = useNow();
  return (
    <Text variant="detail" tone="warning">
      Last updated {format.dayTime(at, now)}
    </Text>
  );
}

export function OfflineStrip({
  updatedAt,
}: {
  updatedAt?: Instant;
}): ReactNode {
  const styles = useStyles();
  const site = useContext(SiteContext);
  if (useIsReachable()) return null;
  return (
    <Row role="alert" wrap justify="center" style={styles.strip}>
      <Icon name="cloud-off-outline" size="sm" tone="warning" />
      <Text variant="label" tone="warning">
        You are offline
      </Text>
      {site && updatedAt !== undefined && (
        <LastUpdated site={site} at={updatedAt} />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ tones }) => ({
  strip: { rowGap: 0, padding: SPACE.sm, backgroundColor: tones.warning.tint },
}));
