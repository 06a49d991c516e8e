import { type PropsWithChildren, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CORNER, SPACE } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';

interface Props extends PropsWithChildren {
  isOpen: boolean;
  title: string;
  onClose: () => void;
}

const SLIDE = 80;

/** Rises from the bottom over everything, banners too. Its content scrolls. */
export function Sheet({ isOpen, title, onClose, children }: Props): ReactNode {
  const styles = useStyles();
  const paddingBottom = useSafeAreaInsets().bottom + SPACE.md;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateY: withTiming(isOpen ? 0 : SLIDE) }],
  }));
  return (
    <Modal
      aria-label={title}
      visible={isOpen}
      onRequestClose={onClose}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View style={[styles.sheet, slide]}>
          <Row style={styles.top}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label="Close"
              tone="muted"
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom }]}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    maxHeight: '90%',
    borderTopLeftRadius: CORNER.xl,
    borderTopRightRadius: CORNER.xl,
    backgroundColor: colors.page,
    boxShadow: `0 -1px 0 ${colors.border}`,
  },
  top: { paddingTop: SPACE.md, paddingLeft: SPACE.md, paddingRight: SPACE.sm },
  title: { flex: 1 },
  content: { gap: SPACE.md, paddingHorizontal: SPACE.md, paddingTop: SPACE.sm },
}));
