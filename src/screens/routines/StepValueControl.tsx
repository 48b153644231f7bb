import { applyCommand, createDefaultState } from '@sconce/core/model';
import type { Command } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { AdaptiveControls } from '../../components/light/AdaptiveControls';
import { BrightnessSlider } from '../../components/light/BrightnessSlider';
import { ColorPicker } from '../../components/light/ColorPicker';
import { GradientTiles } from '../../components/light/GradientTiles';
import { KelvinSlider } from '../../components/light/KelvinSlider';
import { SpeedSlider } from '../../components/light/SpeedSlider';
import { Segments } from '../../components/Segments';
import { EFFECT_TILES, PALETTE_TILES } from '../../data/lightTiles';
import { isStepCommand } from '../../utils/routineSteps';
import type { StepCommand } from '../../utils/routineSteps';

const ON_OFF_OPTIONS = [
  { value: false, label: 'Turn off' },
  { value: true, label: 'Turn on' },
];

interface StepValueControlProps {
  command: StepCommand;
  onChange(command: StepCommand): void;
  onValidityChange(isValid: boolean): void;
}

/** Sets a step's value with the device screen's own controls. Nothing is sent to the outlet. */
export function StepValueControl({
  command,
  onChange,
  onValidityChange,
}: StepValueControlProps): ReactNode {
  const controlProps = {
    state: applyCommand(createDefaultState(), command),
    onCommand: (newCommand: Command) => isStepCommand(newCommand) && onChange(newCommand),
  };
  switch (command.property) {
    case 'brightness':
      return (
        <BrightnessSlider
          label="Brightness"
          value={command.value}
          onChange={(value) => onChange({ ...command, value })}
        />
      );
    case 'color':
      return (
        <ColorPicker color={command.value} onChange={(value) => onChange({ ...command, value })} />
      );
    case 'palette':
      return (
        <GradientTiles
          label="Palette"
          tiles={PALETTE_TILES}
          value={command.value}
          onChange={(value) => onChange({ ...command, value })}
        />
      );
    case 'effect':
      return (
        <GradientTiles
          label="Effect"
          tiles={EFFECT_TILES}
          value={command.value}
          onChange={(value) => onChange({ ...command, value })}
        />
      );
    case 'kelvin':
      return <KelvinSlider {...controlProps} />;
    case 'speed':
      return <SpeedSlider {...controlProps} />;
    case 'adaptive':
      return <AdaptiveControls {...controlProps} onValidityChange={onValidityChange} />;
    default:
      return (
        <Segments
          label="Value"
          options={ON_OFF_OPTIONS}
          value={command.value}
          onChange={(value) => onChange({ ...command, value })}
        />
      );
  }
}
