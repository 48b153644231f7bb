import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { createGradient } from '../../utils/lightColors';
import { formatPercent } from '../../utils/text';
import { ValueSlider } from '../ValueSlider';
import { HueWheel } from './HueWheel';
import type { ColorControlProps } from './HueWheel';

const HUE_GRADIENT = createGradient(range(0, 361, 60).map((hue) => ({ hue, sat: 100 })));

/** The sliders give exact values, and stand in for the wheel with a keyboard or a screen reader. */
export function ColorPicker({
  color: { hue, sat },
  isDisabled,
  onChange,
}: ColorControlProps): ReactNode {
  return (
    <>
      <HueWheel color={{ hue, sat }} isDisabled={isDisabled} onChange={onChange} />
      <ValueSlider
        label="Hue"
        value={hue}
        min={0}
        max={359}
        keyStep={10}
        gradient={HUE_GRADIENT}
        isDisabled={isDisabled}
        formatValue={(degrees) => `${degrees}°`}
        onChange={(value) => onChange({ hue: value, sat })}
      />
      <ValueSlider
        label="Saturation"
        value={sat}
        min={0}
        max={100}
        keyStep={5}
        gradient={createGradient([
          { hue, sat: 0 },
          { hue, sat: 100 },
        ])}
        isDisabled={isDisabled}
        formatValue={formatPercent}
        onChange={(value) => onChange({ hue, sat: value })}
      />
    </>
  );
}
