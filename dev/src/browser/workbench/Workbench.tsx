import type { ReactElement } from 'react';
import { Inbox } from './Inbox.tsx';
import { Logins } from './Logins.tsx';
import { PairingCodes } from './PairingCodes.tsx';
import { SwitchBoard } from './SwitchBoard.tsx';
import { usePanelState } from './usePanelState.ts';
import './workbench.css';

/** The app in a phone's frame, beside the panel that plays the world round it. */
export function Workbench(): ReactElement {
  const [state, setSwitches] = usePanelState();

  return (
    <div className="workbench">
      {window.location.pathname !== '/panel' && (
        <iframe className="phone" title="Noonwatt on a phone" src="/" />
      )}
      <main className="panel">
        <header>
          <h1>Noonwatt</h1>
          <p>The real app and server, with simulated installations.</p>
        </header>
        {state ? (
          <div className="sections">
            <Logins logins={state.logins} />
            <SwitchBoard switches={state.switches} onChange={setSwitches} />
            <PairingCodes {...state} />
            <Inbox mails={state.mails} />
          </div>
        ) : (
          <p role="status">
            Waiting for <code>npm run dev</code>…
          </p>
        )}
      </main>
    </div>
  );
}
