import { scaleLinear } from 'd3-scale';
import type { ReactNode } from 'react';
import { formatPercent } from '../../utils/text';
import { ValueSlider } from '../ValueSlider';
import type { ValueSliderProps } from '../ValueSlider';

const NIGHT_LEVEL_LIMIT = 10;

/** Levels 1 to 10 matter most at night, so they take the first 30 % of the track. */
const BRIGHTNESS_SCALE = scaleLinear([0, NIGHT_LEVEL_LIMIT, 100], [0, 30, 100]);

type BrightnessSliderProps = Pick<
  ValueSliderProps,
  'label' | 'value' | 'isCompact' | 'isDisabled' | 'onChange'
> &
  Partial<Pick<ValueSliderProps, 'formatValue'>>;

export function BrightnessSlider(props: BrightnessSliderProps): ReactNode {
  return (
    <ValueSlider
      min={0}
      max={100}
      keyStep={props.value < NIGHT_LEVEL_LIMIT ? 1 : 5}
      scale={BRIGHTNESS_SCALE}
      formatValue={formatPercent}
      {...props}
    />
  );
}
