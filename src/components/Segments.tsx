import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
}

export interface OptionGroupProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

interface SegmentsProps<Value> extends OptionGroupProps<Value> {
  /** Tabs switch what is shown. Radios change a setting. */
  role?: 'tab' | 'radio';
}

export function Segments<Value>({
  label,
  options,
  value,
  role = 'radio',
  onChange,
}: SegmentsProps<Value>): ReactNode {
  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      className="flex-row rounded-xl border-2 border-outline bg-card p-0.5"
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role={role}
            aria-selected={role === 'tab' ? isSelected : undefined}
            aria-checked={role === 'radio' ? isSelected : undefined}
            onPress={() => onChange(option.value)}
            className={`flex-1 items-center justify-center rounded-lg px-1 ${isSelected ? 'bg-brand-fill' : 'bg-transparent'}`}
          >
            <Text
              variant="control"
              color={isSelected ? 'onBrand' : 'ink'}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
