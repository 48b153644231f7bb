import type { ReactNode } from 'react';
import type { PanelView } from '../panelServer';
import { DEFAULT_PHONE_NAME } from '../phoneEnvironment';
import type { PhoneSettings } from '../phoneEnvironment';
import { SelectField, ToggleField } from './Fields';
import { callPanel } from './panelApi';

const BACKENDS = { server: 'Real server', standIn: 'Stand-ins', none: 'None (local only)' };
const SIGN_IN_BEHAVIOURS = {
  accept: 'Accepts the test login',
  refuse: 'Answers 401',
  timeout: 'Times out',
};
const RELAY_RESULTS = { ok: 'ok', offline: 'offline', failed: 'failed' };

function changeSettings(changes: Partial<PhoneSettings>): void {
  void callPanel('PATCH', `/phones/${DEFAULT_PHONE_NAME}`, changes);
}

export function PhoneCard({ view: { settings, outlets } }: { view: PanelView }): ReactNode {
  return (
    <section className="card">
      <div className="row">
        <h2>The phone</h2>
        <ToggleField
          label="Leave home"
          value={settings.isAway}
          onChange={(isAway) => changeSettings({ isAway })}
        />
        <ToggleField
          label="Deny local network"
          value={settings.isLocalNetworkDenied}
          onChange={(isLocalNetworkDenied) => changeSettings({ isLocalNetworkDenied })}
        />
      </div>
      <SelectField
        label="Backend"
        options={BACKENDS}
        value={settings.backend}
        onChange={(backend) => changeSettings({ backend })}
      />
      {settings.backend === 'standIn' && (
        <div className="row">
          <SelectField
            label="Sign-in"
            options={SIGN_IN_BEHAVIOURS}
            value={settings.standInSignIn}
            onChange={(standInSignIn) => changeSettings({ standInSignIn })}
          />
          {outlets.map(({ serial }) => (
            <SelectField
              key={serial}
              label={`Relay ${serial}`}
              options={RELAY_RESULTS}
              value={settings.standInResults[serial] ?? 'ok'}
              onChange={(result) =>
                changeSettings({ standInResults: { ...settings.standInResults, [serial]: result } })
              }
            />
          ))}
        </div>
      )}
    </section>
  );
}
