import { SECOND } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { CORNER, GUTTER, SPACE } from '../../constants/theme';
import { Text } from '../Text';
import { TextLink } from '../TextLink';
import { Notice, type NoticeProps } from './Notice';

const GLANCE_MS = 3 * SECOND;
const READ_AND_ACT_MS = 8 * SECOND;

interface BannerState {
  notice?: NoticeProps;
  /** It has slid in, and not begun to slide out. */
  isAtRest: boolean;
}

const useBanner = create<BannerState>(() => ({ isAtRest: false }));

function ResultBanner(): ReactNode {
  const { action, ...notice } = useBanner(state => state.notice) ?? {};
  const marginTop = useSafeAreaInsets().top + SPACE.sm;
  return (
    <View style={[styles.banner, { marginTop }]}>
      <Notice {...notice}>
        {/* A blank line, for the action to lie on. */}
        {action && <Text variant="label"> </Text>}
      </Notice>
    </View>
  );
}

/** Lies over the banner, not in it: the notifier makes all of that one button, to dismiss it. */
function BannerAction({ action, tone }: NoticeProps): ReactNode {
  if (!action) return null;
  return (
    <View style={styles.action}>
      <TextLink
        label={action.label}
        tone={tone}
        onPress={() => {
          Notifier.hideNotification();
          action.onPress();
        }}
      />
    </View>
  );
}

/** Mounted once. An idle notifier is only out of sight, and would be read out. */
export function BannerLayer(): ReactNode {
  const { notice, isAtRest } = useBanner();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.layer, !notice && styles.idle]}
    >
      <View style={styles.layer}>
        <NotifierRoot containerStyle={styles.inFlow} />
        {isAtRest && <BannerAction {...notice} />}
      </View>
    </View>
  );
}

/** Tells how something ended, over whatever screen the user has moved on to. */
export function showBanner(notice: NoticeProps & { title: string }): void {
  const { action, title, tone } = notice;
  // A copy, so that an earlier showing of the same notice cannot clear this one.
  const shown = { ...notice };
  useBanner.setState({ notice: shown });
  AccessibilityInfo.announceForAccessibility(title);
  Notifier.showNotification({
    Component: ResultBanner,
    duration: action || tone === 'bad' ? READ_AND_ACT_MS : GLANCE_MS,
    onShown: () => useBanner.setState({ isAtRest: true }),
    onStartHiding: () => useBanner.setState({ isAtRest: false }),
    onHidden: () =>
      useBanner.setState(now =>
        now.notice === shown ? { notice: undefined } : now,
      ),
  });
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  idle: { display: 'none' },
  inFlow: { position: 'relative', zIndex: 0 },
  banner: {
    marginHorizontal: SPACE.md,
    borderRadius: CORNER.md,
    boxShadow: '0 6px 20px #02061740',
  },
  action: { position: 'absolute', right: SPACE.md, bottom: 0, padding: GUTTER },
});
