import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChoiceValue, ChooserProps } from './choice';
import { Icon } from '../Icon';
import { RowContent } from '../cards/ListRow';
import { RowGroup } from '../cards/RowGroup';
import { Touchable } from '../Touchable';

/** One of a few, each with a line that explains it. It is its own card. */
export function ChoiceRows<Value extends ChoiceValue>({
  label,
  options,
  value,
  onChange,
  disabled,
}: ChooserProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label}>
      <RowGroup>
        {options.map(option => {
          const isChosen = option.value === value;
          const tone = isChosen ? 'primary' : 'neutral';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isChosen}
              disabled={disabled || option.disabled}
              onPress={() => onChange(option.value)}
            >
              <RowContent
                icon={option.icon}
                tone={tone}
                title={option.label}
                detail={option.detail}
                trailing={
                  <Icon
                    name={isChosen ? 'radiobox-marked' : 'radiobox-blank'}
                    tone={tone}
                  />
                }
              />
            </Touchable>
          );
        })}
      </RowGroup>
    </View>
  );
}
