import { convertKelvinToColor, MAX_KELVIN, MIN_KELVIN } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { createGradient } from '../../utils/lightColors';
import { ValueSlider } from '../ValueSlider';
import type { LightControlProps } from './lightControlProps';

const DAYLIGHT_TINT = { hue: 212, sat: 18 };
const KELVIN_GRADIENT = createGradient([
  convertKelvinToColor(MIN_KELVIN),
  convertKelvinToColor(5600),
  DAYLIGHT_TINT,
]);

export function KelvinSlider({ state, isDisabled, onCommand }: LightControlProps): ReactNode {
  return (
    <ValueSlider
      label="Color temperature"
      value={state.kelvin}
      min={MIN_KELVIN}
      max={MAX_KELVIN}
      step={100}
      gradient={KELVIN_GRADIENT}
      isDisabled={isDisabled}
      formatValue={(kelvin) => `${kelvin} K`}
      onChange={(value) => onCommand({ property: 'kelvin', value })}
    />
  );
}
