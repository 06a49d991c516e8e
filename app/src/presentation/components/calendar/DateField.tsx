import { formatDate } from '@noonwatt/core/format';
import { type LocalDate, periodAround } from '@noonwatt/core/time';
import { type ReactNode, useState } from 'react';
import { GUTTER } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { FieldFrame } from '../form/FieldFrame';
import { inputBox, inputText } from '../form/input-look';
import { type FieldProps, useFormField } from '../form/useFormField';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { type CalendarProps, CalendarSheet } from './CalendarSheet';

type Props = FieldProps & Pick<CalendarProps, 'first' | 'last' | 'hasData'>;

/** A day such as `2026-03-29`, picked from the calendar. */
export function DateField({ name, label, hint, ...limits }: Props): ReactNode {
  const styles = useStyles();
  const { value, error, onChange } = useFormField<LocalDate | null>(name);
  const [isOpen, setOpen] = useState(false);
  const text = value ? formatDate(value, 'full') : 'Choose a day';

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <Touchable
        aria-label={`${label}, ${text}`}
        onPress={() => setOpen(true)}
        style={styles.box}
      >
        <Text style={styles.text}>{text}</Text>
        <Icon name="calendar-blank-outline" />
      </Touchable>
      <CalendarSheet
        isOpen={isOpen}
        title={label}
        chosen={value ? periodAround('day', value) : undefined}
        onPick={onChange}
        onClose={() => setOpen(false)}
        {...limits}
      />
    </FieldFrame>
  );
}

const useStyles = themedStyles(theme => ({
  box: {
    ...inputBox(theme),
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: GUTTER,
  },
  text: { ...inputText(theme), flex: 1 },
}));
