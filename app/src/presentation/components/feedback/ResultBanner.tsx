import { SECOND } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Notifier, NotifierRoot } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';
import { CORNER, SPACE } from '../../constants/theme';
import { Button, type Offer } from '../Button';
import { Notice, type NoticeProps } from './Notice';

const GLANCE_MS = 3 * SECOND;
const READ_AND_ACT_MS = 8 * SECOND;

const useShownNotice = create<NoticeProps | null>(() => null);

function ResultBanner(): ReactNode {
  const notice = useShownNotice();
  const marginTop = useSafeAreaInsets().top + SPACE.sm;
  return (
    <View style={[styles.floating, { marginTop }]}>
      <Notice {...notice} action={undefined} />
    </View>
  );
}

/** Floats under the banner, because the notifier takes any tap on that to dismiss it. */
function BannerAction({ label, onPress }: Offer): ReactNode {
  return (
    <View style={[styles.floating, styles.action]}>
      <Button
        label={label}
        onPress={() => {
          Notifier.hideNotification();
          onPress();
        }}
      />
    </View>
  );
}

/** Mounted once. An idle notifier is only out of sight, and would be read out. */
export function BannerLayer(): ReactNode {
  const notice = useShownNotice();
  return (
    <View
      style={[StyleSheet.absoluteFill, styles.layer, !notice && styles.idle]}
    >
      <NotifierRoot containerStyle={styles.inFlow} />
      {notice?.action && <BannerAction {...notice.action} />}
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
    onHidden: () =>
      useShownNotice.setState(now => (now === shown ? null : now), true),
  });
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  idle: { display: 'none' },
  inFlow: { position: 'relative' },
  floating: {
    marginHorizontal: SPACE.md,
    borderRadius: CORNER.md,
    boxShadow: '0 6px 20px #02061740',
  },
  action: { alignSelf: 'flex-end', marginTop: SPACE.sm },
});
