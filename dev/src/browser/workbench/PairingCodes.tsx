import type { ReactElement } from 'react';
import type { PanelState } from '../../demo/panel-state.ts';
import { sendPhoneEvent } from '../phone-events.ts';

export function PairingCodes({
  spareGateways,
  postcodes,
}: Pick<PanelState, 'spareGateways' | 'postcodes'>): ReactElement {
  return (
    <section>
      <h2>Gateways to pair</h2>
      {spareGateways.map(({ pairingCode, description }) => (
        <div key={pairingCode} className="row">
          <span>
            <code>{pairingCode}</code>
            <small>{description}</small>
          </span>
          <button onClick={() => sendPhoneEvent('scan', pairingCode)}>
            Scan
          </button>
        </div>
      ))}
      <p>Postcodes to try: {postcodes.join(', ')}.</p>
    </section>
  );
}
