import type { ReactNode } from 'react';
import { CORNER, MIN_TOUCH, SPACE } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';

const KINDS = {
  period: {
    back: { icon: 'chevron-left', verb: 'Previous' },
    forward: { icon: 'chevron-right', verb: 'Next' },
  },
  amount: {
    back: { icon: 'minus', verb: 'Lower' },
    forward: { icon: 'plus', verb: 'Raise' },
  },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  /** Ends the buttons' labels: "Previous month", "Raise reserve". */
  noun: string;
  /** The present value, in words. */
  text: string;
  onStep: (step: -1 | 1) => unknown;
  canGoBack?: boolean;
  canGoForward?: boolean;
  /** Makes the text a button, such as one that opens a calendar. */
  onPressText?: () => unknown;
}

export function Stepper({
  kind = 'period',
  noun,
  text,
  onStep,
  canGoBack = true,
  canGoForward = true,
  onPressText,
}: Props): ReactNode {
  const styles = useStyles();
  const { back, forward } = KINDS[kind];
  const words = (
    <Text
      variant="strong"
      align="center"
      aria-live="polite"
      style={styles.text}
    >
      {text}
    </Text>
  );
  return (
    <Row gap="none" style={styles.stepper}>
      <IconButton
        icon={back.icon}
        label={`${back.verb} ${noun}`}
        tone="primary"
        disabled={!canGoBack}
        onPress={() => onStep(-1)}
      />
      {onPressText ? (
        <Touchable onPress={onPressText} style={styles.middle}>
          {words}
          <Icon name="menu-down" size="sm" />
        </Touchable>
      ) : (
        <Row style={styles.middle}>{words}</Row>
      )}
      <IconButton
        icon={forward.icon}
        label={`${forward.verb} ${noun}`}
        tone="primary"
        disabled={!canGoForward}
        onPress={() => onStep(1)}
      />
    </Row>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  stepper: {
    borderRadius: CORNER.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  middle: {
    flex: 1,
    minHeight: MIN_TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
  },
  text: { flexShrink: 1 },
}));
