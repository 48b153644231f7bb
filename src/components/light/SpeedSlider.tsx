import type { ReactNode } from 'react';
import { ValueSlider } from '../ValueSlider';
import type { LightControlProps } from './lightControlProps';

export function SpeedSlider({ state, isDisabled, onCommand }: LightControlProps): ReactNode {
  return (
    <ValueSlider
      label="Speed"
      value={state.speed}
      min={1}
      max={10}
      isDisabled={isDisabled}
      formatValue={String}
      onChange={(value) => onCommand({ property: 'speed', value })}
    />
  );
}
