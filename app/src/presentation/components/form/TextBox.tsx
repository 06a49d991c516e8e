import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { GUTTER } from '../../constants/theme';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { FieldFrame } from './FieldFrame';
import { inputBox, inputRing, inputText } from './input-look';

interface Props extends TextInputProps {
  label: string;
  hint?: string;
  error?: string;
  isActive: boolean;
  ref?: Ref<TextInput>;
  /** Inside the box, at its end. */
  trailing?: ReactNode;
}

/** A labelled input, not yet bound to a form. */
export function TextBox({
  label,
  hint,
  error,
  isActive,
  trailing,
  ...input
}: Props): ReactNode {
  const styles = useStyles();
  const { tones, isDark } = useTheme();
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <View
        style={[
          styles.box,
          isActive && styles.active,
          error !== undefined && styles.wrong,
        ]}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={tones.neutral.solid}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          style={[styles.input, input.multiline && styles.tall]}
          {...input}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = themedStyles(theme => ({
  box: { ...inputBox(theme), flexDirection: 'row', alignItems: 'center' },
  active: inputRing(theme.tones.primary.solid),
  wrong: inputRing(theme.tones.bad.solid),
  input: {
    ...inputText(theme),
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tall: { minHeight: 160, paddingVertical: GUTTER, textAlignVertical: 'top' },
}));
