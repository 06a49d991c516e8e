import type { PropsWithChildren, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StatusBar,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card, Column, IconButton, Logo, Text } from '../../components';
import { CORNER, SPACE } from '../../constants/theme';
import { themedStyles, useTheme } from '../../hooks';
import { HomePicture } from './HomePicture';

/** A shorter phone needs the room for the form. */
const LEAST_HEIGHT_FOR_PICTURE = 780;

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  onBack?: () => void;
  /** Under the card. */
  footer?: ReactNode;
}

/** The frame of the sign-in screens: the brand, and a card that overlaps it. */
export function SignInLayout({
  title,
  message,
  onBack,
  footer,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar barStyle="light-content" />
      <View style={{ height: top, backgroundColor: colors.hero }} />
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom + SPACE.md }}
      >
        <Column gap="xs" align="center" style={styles.brand}>
          <Logo size={84} />
          <Text variant="display" tone="inverse">
            Noonwatt
          </Text>
          <Text tone="inverseMuted" align="center" style={styles.tagline}>
            Make the most of your own energy
          </Text>
          {height / fontScale >= LEAST_HEIGHT_FOR_PICTURE && <HomePicture />}
          {onBack && (
            <View style={styles.back}>
              <IconButton
                icon="arrow-left"
                label="Back"
                tone="inverse"
                onPress={onBack}
              />
            </View>
          )}
        </Column>
        <Column gap="md" style={styles.overlap}>
          <Card style={styles.card}>
            <Column gap="xs">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message ? <Text tone="muted">{message}</Text> : null}
            </Column>
            {children}
          </Card>
          {footer}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  brand: {
    padding: SPACE.xl,
    paddingBottom: SPACE.xxl,
    backgroundColor: colors.hero,
  },
  tagline: { marginBottom: SPACE.lg },
  back: { position: 'absolute', top: SPACE.sm, left: SPACE.xs },
  overlap: { marginTop: -SPACE.xxl, marginHorizontal: SPACE.md },
  card: { gap: SPACE.md, padding: SPACE.lg, borderRadius: CORNER.xl },
}));
