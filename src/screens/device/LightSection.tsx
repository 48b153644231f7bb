import type { Capability } from '@sconce/core/model';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { AdaptiveControls } from '../../components/light/AdaptiveControls';
import { BrightnessSlider } from '../../components/light/BrightnessSlider';
import type { LightControlProps } from '../../components/light/lightControlProps';
import { SwitchRow } from '../../components/SwitchRow';
import { useAppStore } from '../../hooks/useAppStore';

interface LightSectionProps extends LightControlProps {
  deviceId: string;
  capabilities: Capability[];
}

export function LightSection({
  deviceId,
  capabilities,
  ...controlProps
}: LightSectionProps): ReactNode {
  const { state, isDisabled, onCommand } = controlProps;
  const savedRange = useAppStore(
    'live',
    (live) => live.devices[deviceId]?.confirmedState?.adaptive,
  );
  const hasAdaptive = capabilities.includes('adaptive');
  const hasPresenceLight = capabilities.includes('presenceLight');
  return (
    <>
      <Card className="pb-1 pt-2">
        <SwitchRow
          title={capabilities.includes('color') ? 'Light' : 'Nightlight'}
          leading={
            <Icon
              name={state.nightOn ? 'bulb' : 'bulb-outline'}
              color={state.nightOn ? 'warning' : 'ink'}
            />
          }
          isOn={state.nightOn}
          isDisabled={isDisabled}
          onChange={(value) => onCommand({ property: 'nightOn', value })}
        />
        <BrightnessSlider
          label="Brightness"
          value={state.nightOn ? state.brightness : 0}
          isDisabled={isDisabled}
          onChange={(value) => onCommand({ property: 'brightness', value })}
        />
      </Card>
      {(hasAdaptive || hasPresenceLight) && (
        <Card title="Automatic" icon="contrast-outline">
          {hasAdaptive && <AdaptiveControls {...controlProps} savedRange={savedRange} />}
          {hasPresenceLight && (
            <SwitchRow
              title="Nightlight on presence"
              detail="Lets the outlet’s presence sensor switch the nightlight."
              isOn={state.presenceLight}
              isDisabled={isDisabled}
              onChange={(value) => onCommand({ property: 'presenceLight', value })}
            />
          )}
        </Card>
      )}
    </>
  );
}
