import type { DeviceState } from '@sconce/core/model';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { BrightnessSlider } from '../../components/light/BrightnessSlider';
import { ColorPicker } from '../../components/light/ColorPicker';
import { GradientTiles } from '../../components/light/GradientTiles';
import { KelvinSlider } from '../../components/light/KelvinSlider';
import type { LightControlProps } from '../../components/light/lightControlProps';
import { SpeedSlider } from '../../components/light/SpeedSlider';
import { Segments } from '../../components/Segments';
import type { Option } from '../../components/Segments';
import { Text } from '../../components/Text';
import { EFFECT_TILES, PALETTE_TILES, WHITE_TILES } from '../../data/lightTiles';
import { LightSelector } from './LightSelector';

const TAB_OPTIONS: Option<DeviceState['mode']>[] = [
  { value: 'color', label: 'Color' },
  { value: 'white', label: 'White' },
  { value: 'effect', label: 'Effects' },
];

function ColorTab({ state, isDisabled, onCommand }: LightControlProps): ReactNode {
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const light = state.perLight.find(({ index }) => index === selectedIndex);
  return (
    <>
      <LightSelector
        state={state}
        selectedIndex={light?.index ?? null}
        onSelect={setSelectedIndex}
      />
      {light ? (
        <BrightnessSlider
          label={`Light ${light.index} brightness`}
          value={light.brightness}
          isDisabled={isDisabled}
          onChange={(brightness) =>
            onCommand({ property: 'perLight', value: { index: light.index, brightness } })
          }
        />
      ) : (
        <GradientTiles
          label="Palette"
          tiles={PALETTE_TILES}
          value={state.mode === 'color' ? state.palette : null}
          isDisabled={isDisabled}
          onChange={(value) => onCommand({ property: 'palette', value })}
        />
      )}
      <ColorPicker
        color={light ?? state}
        isDisabled={isDisabled}
        onChange={(color) =>
          onCommand(
            light
              ? { property: 'perLight', value: { index: light.index, ...color } }
              : { property: 'color', value: color },
          )
        }
      />
    </>
  );
}

function WhiteTab(props: LightControlProps): ReactNode {
  const { state, isDisabled, onCommand } = props;
  return (
    <>
      <GradientTiles
        label="White"
        tiles={WHITE_TILES}
        value={state.mode === 'white' ? state.kelvin : null}
        isDisabled={isDisabled}
        onChange={(value) => onCommand({ property: 'kelvin', value })}
      />
      <KelvinSlider {...props} />
    </>
  );
}

function EffectsTab(props: LightControlProps): ReactNode {
  const { state, isDisabled, onCommand } = props;
  const isPlaying = state.mode === 'effect';
  return (
    <>
      <GradientTiles
        label="Effect"
        tiles={EFFECT_TILES}
        value={isPlaying ? state.effect : null}
        isDisabled={isDisabled}
        onChange={(value) => onCommand({ property: 'effect', value })}
      />
      <SpeedSlider {...props} />
      <Text variant="control">Effect colors</Text>
      <GradientTiles
        label="Effect colors"
        tiles={PALETTE_TILES}
        value={isPlaying ? state.palette : null}
        isDisabled={isDisabled}
        onChange={(value) => onCommand({ property: 'effectPalette', value })}
      />
    </>
  );
}

const TABS = { color: ColorTab, white: WhiteTab, effect: EffectsTab };

/** Changing tab only browses. The light changes when a control in the tab is used. */
export function ColorLightSection(props: LightControlProps): ReactNode {
  const [tab, setTab] = useState(props.state.mode);
  const Tab = TABS[tab];
  return (
    <Card>
      <Segments role="tab" label="Light mode" options={TAB_OPTIONS} value={tab} onChange={setTab} />
      <Tab {...props} />
    </Card>
  );
}
