import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { CORNER, SPACE, withOpacity } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

interface Props extends PropsWithChildren {
  /** A few words above the answer. */
  eyebrow?: string;
  icon?: IconName;
  /** The screen's answer, in words. */
  title: string;
  detail?: string;
  /** Greys it, for an answer that is no longer current. */
  isStale?: boolean;
}

/** A longer answer would fill the screen in the larger type. */
const LONGEST_HEADLINE = 48;

/** Children use the `inverse` text tones and the `onHero` buttons. */
export function Hero({
  eyebrow,
  icon,
  title,
  detail,
  isStale,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.hero, isStale && styles.stale]}>
      <View style={styles.halo} />
      <Column gap="xs">
        {eyebrow ? (
          <Row>
            {icon && <Icon name={icon} size="sm" tone="inverseMuted" />}
            <Text variant="label" tone="inverseMuted" style={styles.eyebrow}>
              {eyebrow}
            </Text>
          </Row>
        ) : null}
        <Text
          variant={title.length > LONGEST_HEADLINE ? 'title' : 'headline'}
          tone="inverse"
        >
          {title}
        </Text>
        {detail ? <Text tone="inverseMuted">{detail}</Text> : null}
      </Column>
      {children}
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  hero: {
    gap: SPACE.md,
    padding: SPACE.md + SPACE.xs,
    borderRadius: CORNER.xl,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  stale: { backgroundColor: colors.heroStale },
  eyebrow: { flexShrink: 1 },
  halo: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 112,
    height: 112,
    borderBottomLeftRadius: CORNER.pill,
    backgroundColor: withOpacity(colors.inverse, 0.06),
  },
}));
