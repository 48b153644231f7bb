import type { ReactNode } from 'react';
import { View } from 'react-native';
import { formatOnOff } from '../../utils/text';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

// Light and Power differ in word, icon, colour and shape, so that one is not mistaken for the other.
const KINDS = {
  light: {
    title: 'Light',
    onIcon: 'bulb',
    offIcon: 'bulb-outline',
    onClass: 'bg-glow',
    shapeClass: 'rounded-xl',
  },
  power: {
    title: 'Power',
    onIcon: 'power',
    offIcon: 'power',
    onClass: 'bg-success',
    shapeClass: 'rounded-full',
  },
} as const;

interface ToggleButtonProps {
  kind: keyof typeof KINDS;
  /** The device or group, for screen readers. */
  targetName: string;
  state: boolean | 'mixed';
  /** The target is unreachable, so `state` is only the last known one. */
  isUnconfirmed?: boolean;
  isDisabled?: boolean;
  onChange(isOn: boolean): void;
}

export function ToggleButton({
  kind,
  targetName,
  state,
  isUnconfirmed,
  isDisabled,
  onChange,
}: ToggleButtonProps): ReactNode {
  const { title, onIcon, offIcon, onClass, shapeClass } = KINDS[kind];
  const isFilled = state === true && !isUnconfirmed;
  const color = isFilled ? 'onBright' : 'ink';
  const stateText = state === 'mixed' ? 'Mixed' : formatOnOff(state);
  return (
    <Touchable
      role="switch"
      aria-label={`${targetName} ${kind}${state === 'mixed' ? ', mixed' : ''}`}
      aria-checked={state !== false}
      disabled={isDisabled}
      onPress={() => onChange(state === false)}
      className={`flex-row items-center gap-2 border-2 px-3 py-1 ${shapeClass} ${isFilled ? onClass : 'bg-page'} ${isUnconfirmed ? 'border-divider' : 'border-outline'}`}
    >
      <Icon name={isFilled ? onIcon : offIcon} color={isUnconfirmed ? 'muted' : color} />
      <View className="min-w-12">
        <Text variant="badge" color={color} maxFontSizeMultiplier={1.3}>
          {title}
        </Text>
        <Text variant="badge" color={isFilled ? color : 'muted'} maxFontSizeMultiplier={1.3}>
          {isUnconfirmed ? `Was ${stateText.toLowerCase()}` : stateText}
        </Text>
      </View>
    </Touchable>
  );
}
