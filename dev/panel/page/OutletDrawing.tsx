import { colord } from 'colord';
import type { CSSProperties, ReactNode } from 'react';
import type { OutletView } from '../../outlets/outletView';

const NIGHTLIGHT_KELVIN = 2700;

function getLedStyle(
  { state: { color, nightlight }, lightCount }: OutletView,
  index: number,
): CSSProperties {
  const colorLed = color?.leds[index % color.leds.length];
  const led = colorLed ?? nightlight;
  if (!led?.on) return {};
  const whiteShare = ((colorLed?.kelvin ?? NIGHTLIGHT_KELVIN) - NIGHTLIGHT_KELVIN) / 3800;
  const ledColor = colord(
    colorLed && color?.mode !== 2
      ? { h: colorLed.hue, s: colorLed.sat, v: 100 }
      : { h: 30, s: 65 * (1 - whiteShare), v: 100 },
  );
  const glowColor = ledColor.alpha(Math.sqrt(led.brightness / 100)).toRgbString();
  const glowOffset = ((index + 0.5) / lightCount - 0.5) * 90;
  return { background: ledColor.toHex(), boxShadow: `${glowOffset}px 20px 22px 12px ${glowColor}` };
}

export function OutletDrawing({ outlet }: { outlet: OutletView }): ReactNode {
  const { state, conditions, lightCount } = outlet;
  const effectPeriod = { '--period': `${4 - (state.color?.speed ?? 0) * 0.45}s` } as CSSProperties;
  return (
    <div className={`wall ${conditions.power}`}>
      <div className="status">
        {state.updateProgress !== null && <p>Updating {state.updateProgress}%</p>}
        {state.preferences.capacitiveCtrl === 0 && <p>Button locked</p>}
        {state.nightlight?.on && <p>Light {state.nightlight.brightness}%</p>}
      </div>
      <div className="plate">
        {state.sockets.map((isOn, index) => (
          <div key={index} className={`socket ${isOn ? 'on' : ''}`}>
            {isOn ? 'on' : 'off'}
          </div>
        ))}
        <div className={`leds mode-${state.color?.mode}`} style={effectPeriod}>
          {Array.from({ length: lightCount }, (_, index) => (
            <i key={index} style={getLedStyle(outlet, index)} />
          ))}
        </div>
      </div>
    </div>
  );
}
