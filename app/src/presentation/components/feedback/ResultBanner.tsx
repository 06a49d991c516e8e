import { SECOND } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { CORNER, SPACE } from '../../constants/theme';
import { Row } from '../Layout';
import { Notice, type NoticeProps } from './Notice';
import { LinkWords } from '../TextLink';

const GLANCE_MS = 3 * SECOND;
const READ_AND_ACT_MS = 8 * SECOND;

const useShownNotice = create<NoticeProps | null>(() => null);

/** The notifier makes the whole banner one button, so its action is only words. */
function ResultBanner(): ReactNode {
  const { action, ...notice } = useShownNotice() ?? {};
  const marginTop = useSafeAreaInsets().top + SPACE.sm;
  return (
    <View style={[styles.banner, { marginTop }]}>
      <Notice {...notice}>
        {action && (
          <Row gap="none">
            <LinkWords label={action.label} tone={notice.tone} />
          </Row>
        )}
      </Notice>
    </View>
  );
}

/** Mounted once. An idle notifier is only out of sight, and would be read out. */
export function BannerLayer(): ReactNode {
  const isIdle = useShownNotice(notice => notice === null);
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.layer, isIdle && styles.idle]}
    >
      <NotifierRoot />
    </View>
  );
}

/** Tells how something ended, over whatever screen the user has moved on to. */
export function showBanner(notice: NoticeProps & { title: string }): void {
  const { action, title, tone } = notice;
  // A copy, so that an earlier showing of the same notice cannot clear this one.
  const shown = { ...notice };
  useShownNotice.setState(shown, true);
  AccessibilityInfo.announceForAccessibility(title);
  Notifier.showNotification({
    Component: ResultBanner,
    duration: action || tone === 'bad' ? READ_AND_ACT_MS : GLANCE_MS,
    onPress: action?.onPress,
    onHidden: () =>
      useShownNotice.setState(now => (now === shown ? null : now), true),
  });
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  idle: { display: 'none' },
  banner: {
    marginHorizontal: SPACE.md,
    borderRadius: CORNER.md,
    boxShadow: '0 6px 20px #02061740',
  },
});
