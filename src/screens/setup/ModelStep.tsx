import { applyCommand, createDefaultState } from '@sconce/core/model';
import type { DeviceModel, DeviceState } from '@sconce/core/model';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { OutletPicture } from '../../components/device/OutletPicture';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SOFT_SHADOW } from '../../constants/layout';
import { getModelLabel } from '../../utils/deviceText';
import { StepFrame } from './StepFrame';

const LIT_STATE: DeviceState = { ...createDefaultState(), nightOn: true, brightness: 90 };
const COLOR_LIGHTS = range(1, 5).map((index) => ({ index, hue: 0, sat: 0, brightness: 100 }));

const MODELS: { model: DeviceModel; description: string; pictureState: DeviceState }[] = [
  { model: 'P', description: 'A warm nightlight and room sensors', pictureState: LIT_STATE },
  {
    model: 'A',
    description: 'A row of color lights with effects',
    pictureState: applyCommand(
      { ...LIT_STATE, perLight: COLOR_LIGHTS },
      { property: 'palette', value: 'aurora' },
    ),
  },
];

interface ModelStepProps {
  chosenModel?: DeviceModel;
  onChoose(model: DeviceModel): void;
}

export function ModelStep({ chosenModel, onChoose }: ModelStepProps): ReactNode {
  return (
    <StepFrame step="model" title="Choose your model">
      {MODELS.map(({ model, description, pictureState }) => (
        <Touchable
          key={model}
          onPress={() => onChoose(model)}
          style={SOFT_SHADOW}
          className="overflow-hidden rounded-xl border-2 border-outline bg-card"
        >
          <View aria-hidden>
            <OutletPicture state={pictureState} hasLight />
          </View>
          <View className="flex-row items-center gap-2 p-3">
            <View className="flex-1">
              <Text variant="heading">{getModelLabel(model)}</Text>
              <Text color="muted">{description}</Text>
            </View>
            {model === chosenModel ? (
              <Icon name="checkmark-circle" size={26} color="brand" />
            ) : (
              <Icon name="chevron-forward" color="muted" />
            )}
          </View>
        </Touchable>
      ))}
    </StepFrame>
  );
}
