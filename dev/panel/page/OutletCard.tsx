import { toCanvas } from 'qrcode';
import type { ReactNode } from 'react';
import { sensorNameSchema } from '../../outlets/outletSpec';
import type { OutletConditions, SensorName, SensorValues } from '../../outlets/outletSpec';
import type { OutletView } from '../../outlets/outletView';
import { RangeField, SelectField, ToggleField } from './Fields';
import type { Range } from './Fields';
import { OutletDrawing } from './OutletDrawing';
import { callPanel } from './panelApi';

const SENSOR_RANGES: Record<SensorName, Range> = {
  temp: { label: 'Temperature', unit: '°C', min: -10, max: 40, step: 0.1 },
  humidity: { label: 'Humidity', unit: '%', min: 0, max: 100 },
  presence: { label: 'Presence', unit: '', min: 0, max: 1 },
  aq: { label: 'Air quality', unit: '', min: 0, max: 300 },
  lux: { label: 'Light', unit: 'lx', min: 0, max: 400 },
};

const UPDATE_OUTCOMES = {
  succeed: 'Succeeds',
  fail: 'Fails',
  stall: 'Stalls',
  rollback: 'Keeps old version',
};

export function OutletCard({ outlet }: { outlet: OutletView }): ReactNode {
  const { serial, model, transport, port, conditions, state, matter } = outlet;
  const changeOutlet = (changes: Partial<OutletConditions> & { sensors?: SensorValues }): void =>
    void callPanel('PATCH', `/outlets/${serial}`, changes);
  const renderAction = (label: string, action: string): ReactNode => (
    <button onClick={() => callPanel('POST', `/outlets/${serial}/${action}`)}>{label}</button>
  );

  return (
    <section className="card" aria-label={serial}>
      <div className="row">
        <h2>{serial}</h2>
        <span className="muted">
          Model {model} · {transport} · port {port}
        </span>
      </div>
      <OutletDrawing outlet={outlet} />
      {transport === 'tcp' && (
        <p className="muted">A browser has no TCP sockets, so the app here can’t find this one.</p>
      )}
      <div className="row">
        {renderAction('Press button', 'button')}
        <ToggleField
          label="Pairing mode"
          value={conditions.isPairing}
          onChange={(isPairing) => changeOutlet({ isPairing })}
        />
        <ToggleField
          label="Unplug"
          value={conditions.power === 'unplugged'}
          onChange={(isSet) => changeOutlet({ power: isSet ? 'unplugged' : 'on' })}
        />
        <ToggleField
          label="Go silent"
          value={conditions.power === 'silent'}
          onChange={(isSet) => changeOutlet({ power: isSet ? 'silent' : 'on' })}
        />
      </div>
      <RangeField
        label="Delay"
        unit="ms"
        min={0}
        max={2000}
        step={10}
        value={conditions.delayMs}
        onChange={(delayMs) => changeOutlet({ delayMs })}
      />
      {sensorNameSchema.options.map((name) => {
        const value = state.sensors[name];
        return (
          value !== undefined && (
            <RangeField
              key={name}
              {...SENSOR_RANGES[name]}
              value={value}
              onChange={(newValue) => changeOutlet({ sensors: { [name]: newValue } })}
            />
          )
        );
      })}
      <details>
        <summary>Matter, firmware and faults</summary>
        <div className="fields">
          <div className="row">
            <canvas
              ref={(canvas) => void (canvas && toCanvas(canvas, matter.qrCode, { width: 120 }))}
            />
            <code>{matter.typedCode}</code>
          </div>
          <p className="muted">
            mcu {state.firmware.mcu} (latest {state.availableFirmware.mcu}), faceplate{' '}
            {state.firmware.faceplate} (latest {state.availableFirmware.faceplate})
          </p>
          <SelectField
            label="Next update"
            options={UPDATE_OUTCOMES}
            value={conditions.updateOutcome}
            onChange={(updateOutcome) => changeOutlet({ updateOutcome })}
          />
          <div className="row">
            <ToggleField
              label="Matter paired"
              value={conditions.isMatterPaired}
              onChange={(isMatterPaired) => changeOutlet({ isMatterPaired })}
            />
            <ToggleField
              label="Refuse writes"
              value={conditions.isRefusingWrites}
              onChange={(isRefusingWrites) => changeOutlet({ isRefusingWrites })}
            />
            {renderAction('Restart at a new address', 'new-address')}
            {renderAction('Push “update finished”', 'push')}
          </div>
        </div>
      </details>
    </section>
  );
}
