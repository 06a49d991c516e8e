import type { ReactElement } from 'react';
import type { Switches } from '../../demo/panel-state.ts';
import { TEST_PUSH } from '../../push/local-push-channel.ts';
import { sendPhoneEvent } from '../phone-events.ts';

const CHOICES = [
  {
    name: 'sky',
    label: 'Sky',
    options: { weather: 'As it comes', sun: 'Full sun', cloud: 'Heavy cloud' },
  },
  {
    name: 'acknowledgements',
    label: 'Acknowledge commands',
    options: { prompt: 'At once', slow: 'After 8 s', late: 'Too late' },
  },
] as const;

const TOGGLES = [
  { name: 'carPluggedIn', label: 'Car plugged in' },
  { name: 'chargerFault', label: 'Charger fault' },
  { name: 'stopSending', label: 'Gateways stop sending' },
  { name: 'airplaneMode', label: 'Airplane mode' },
] as const;

interface Props {
  switches: Switches;
  onChange: (change: Partial<Switches>) => void;
}

export function SwitchBoard({ switches, onChange }: Props): ReactElement {
  return (
    <section>
      <h2>Switches</h2>
      {CHOICES.map(({ name, label, options }) => (
        <label key={name} className="row">
          {label}
          <select
            value={switches[name]}
            onChange={event => onChange({ [name]: event.target.value })}
          >
            {Object.entries(options).map(([value, text]) => (
              <option key={value} value={value}>
                {text}
              </option>
            ))}
          </select>
        </label>
      ))}
      {TOGGLES.map(({ name, label }) => (
        <label key={name} className="row">
          {label}
          <input
            type="checkbox"
            checked={switches[name]}
            onChange={event => onChange({ [name]: event.target.checked })}
          />
        </label>
      ))}
      <div className="row">
        Push
        <button onClick={() => sendPhoneEvent('push', TEST_PUSH)}>
          Send a test message
        </button>
      </div>
    </section>
  );
}
