import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { SHORT_SPRING } from '../constants/layout';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Spinner } from './Spinner';

const KNOB_TRAVEL = 22;

interface SwitchRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'title' | 'detail' | 'leading' | 'isDisabled' | 'accessibleName'
> {
  isOn: boolean;
  isBusy?: boolean;
  onChange(isOn: boolean): void;
}

export function SwitchRow({ isOn, isBusy, onChange, ...rowProps }: SwitchRowProps): ReactNode {
  const knobStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(isOn ? KNOB_TRAVEL : 0, SHORT_SPRING) }],
  }));
  const switchGraphic = (
    <>
      {isBusy && <Spinner />}
      <View
        className={`w-[54px] items-start rounded-full border-2 border-outline p-0.5 ${isOn ? 'bg-success' : 'bg-divider'}`}
      >
        <Animated.View style={knobStyle}>
          <View className="h-6 w-6 items-center justify-center rounded-full border-2 border-outline bg-white">
            {isOn && <Icon name="checkmark" size={14} color="onBright" />}
          </View>
        </Animated.View>
      </View>
    </>
  );
  return (
    <ListRow
      accessibleName={rowProps.title}
      {...rowProps}
      role="switch"
      isChecked={isOn}
      trailing={switchGraphic}
      onPress={() => onChange(!isOn)}
    />
  );
}
