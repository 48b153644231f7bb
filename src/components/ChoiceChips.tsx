import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { OptionGroupProps } from './Segments';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function ChoiceChips<Value>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            className={`max-w-full flex-row items-center gap-1 rounded-full border-2 border-outline px-4 ${isSelected ? 'bg-brand-fill' : 'bg-card'}`}
          >
            {isSelected && <Icon name="checkmark" size={16} color="onBrand" />}
            <Text
              variant="control"
              color={isSelected ? 'onBrand' : 'ink'}
              numberOfLines={1}
              className="shrink"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
