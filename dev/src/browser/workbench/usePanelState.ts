import { useEffect, useState } from 'react';
import {
  PANEL_API_PATH,
  type PanelState,
  type Switches,
} from '../../demo/panel-state.ts';

const POLL_MS = 1500;

async function request(init?: RequestInit): Promise<PanelState | undefined> {
  try {
    const response = await fetch(PANEL_API_PATH, init);
    return response.ok ? await response.json() : undefined;
  } catch {
    return undefined;
  }
}

/** The state is undefined while the launcher does not answer. */
export function usePanelState(): [
  state: PanelState | undefined,
  setSwitches: (change: Partial<Switches>) => void,
] {
  const [state, setState] = useState<PanelState>();

  useEffect(() => {
    const refresh = (): void => void request().then(setState);
    refresh();
    const timer = setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }, []);

  const setSwitches = (change: Partial<Switches>): void => {
    setState(
      old => old && { ...old, switches: { ...old.switches, ...change } },
    );
    const body = JSON.stringify(change);
    void request({ method: 'PATCH', body }).then(setState);
  };
  return [state, setSwitches];
}
