import type { ReactNode } from 'react';
import PickerSelect from 'react-native-picker-select';
import { GUTTER, SPACE, TYPEFACE } from '../../constants/theme';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import type { ChoiceValue, ChooserProps } from './choice';
import { inputBox, inputText } from '../form/input-look';
import { Icon } from '../Icon';

function Arrow(): ReactNode {
  return <Icon name="chevron-down" size="sm" />;
}

/** One of many, in the platform's own picker. */
export function Select<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  disabled,
  placeholder = 'Choose…',
}: ChooserProps<Value> & { placeholder?: string }): ReactNode {
  const { input, ...styles } = useStyles();
  const { isDark } = useTheme();
  const chosen = options.find(option => option.value === value);
  const spoken = `${label}, ${chosen?.label ?? placeholder}`;
  return (
    <PickerSelect
      items={options.map(option => ({
        label: option.label,
        value: String(option.value),
      }))}
      value={String(chosen?.value ?? '')}
      placeholder={chosen ? {} : { label: placeholder, value: '' }}
      onValueChange={(text: string) => {
        const next = options.find(option => String(option.value) === text);
        if (next && next !== chosen) onChange(next.value);
      }}
      disabled={disabled}
      darkTheme={isDark}
      useNativeAndroidPickerStyle={false}
      pickerProps={{ accessibilityLabel: label }}
      touchableWrapperProps={{ role: 'combobox', 'aria-label': spoken }}
      Icon={Arrow}
      style={{
        ...styles,
        inputIOS: input,
        inputAndroid: input,
        inputWeb: input,
      }}
    />
  );
}

const useStyles = themedStyles(theme => ({
  input: {
    ...inputBox(theme),
    ...inputText(theme),
    ...TYPEFACE,
    paddingRight: SPACE.xl,
    // A browser would draw a second arrow.
    appearance: 'none',
  },
  // Lets a tap through to the wrapper that opens the picker.
  inputIOSContainer: { pointerEvents: 'none' },
  placeholder: { color: theme.colors.muted },
  iconContainer: {
    top: 0,
    bottom: 0,
    right: GUTTER,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
