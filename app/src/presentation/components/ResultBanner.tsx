import { SECOND } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { CORNER, SPACE } from '../constants/theme';
import { Notice, type NoticeProps } from './Notice';

const GLANCE_MS = 3 * SECOND;
const READ_AND_ACT_MS = 8 * SECOND;

/** The notifier only moves a banner out of sight, where it would still be read out. */
const useShownNotice = create<NoticeProps | null>(() => null);

function ResultBanner(): ReactNode {
  const notice = useShownNotice();
  const marginTop = useSafeAreaInsets().top + SPACE.sm;
  return (
    notice && (
      <View style={[styles.banner, { marginTop }]}>
        <Notice {...notice} />
      </View>
    )
  );
}

/** Tells how something ended, over whatever screen the user has moved on to. */
export function showBanner(notice: NoticeProps & { title: string }): void {
  const { action, title, tone } = notice;
  const shown: NoticeProps = {
    ...notice,
    action: action && {
      label: action.label,
      onPress: () => {
        Notifier.hideNotification();
        action.onPress();
      },
    },
  };
  useShownNotice.setState(shown, true);
  AccessibilityInfo.announceForAccessibility(title);
  Notifier.showNotification({
    Component: ResultBanner,
    duration: action || tone === 'bad' ? READ_AND_ACT_MS : GLANCE_MS,
    onHidden: () =>
      useShownNotice.setState(now => (now === shown ? null : now), true),
  });
}

const styles = StyleSheet.create({
  banner: {
    marginHorizontal: SPACE.md,
    borderRadius: CORNER.md,
    boxShadow: '0 6px 20px #02061740',
  },
});
