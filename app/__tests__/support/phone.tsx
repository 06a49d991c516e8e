import type { Session } from '@noonwatt/core/contract';
import { MemoryApi } from '@noonwatt/dev/memory/memory-api';
import type { SiteSpec } from '@noonwatt/dev/simulator/site-spec';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { App } from '../../src/App';
import type { Services } from '../../src/domain';

function storedText(value?: object) {
  let text = value ? JSON.stringify(value) : null;
  return {
    read: async () => text,
    write: async (next: string) => void (text = next),
    clear: async () => void (text = null),
  };
}

/** A phone's services, with all that it stores held in memory. */
export function phoneWith(
  backend: MemoryApi,
  session?: Session,
  siteId?: string,
) {
  const files = new Map<string, string>();
  const services: Services = {
    backend,
    tokenVault: storedText(session),
    preferences: storedText({ siteId }),
    fileCache: {
      read: async name => files.get(name) ?? null,
      write: async (name, text) => void files.set(name, text),
      remove: async name => void files.delete(name),
      clear: async () => files.clear(),
    },
    filePicker: { pick: jest.fn() },
    fileSharing: { share: jest.fn() },
    locator: { locate: async () => ({ lat: 51.05432, lon: 3.71742 }) },
    deviceInfo: { appVersion: '1.2.3', model: 'Test phone', locale: 'en-GB' },
    links: { onOpen: jest.fn(() => () => {}), open: jest.fn(async () => {}) },
  };
  return { services, files };
}

/** An owner's phone, which opens at their one site. */
export async function ownersPhone(
  spec?: SiteSpec,
  seed?: Parameters<MemoryApi['addSite']>[2],
) {
  const api = new MemoryApi();
  const session = api.addUser('owner@example.com', 'a long password');
  const site = await api.addSite(session, spec, seed);
  return { api, session, site, ...phoneWith(api, session, site.id) };
}

/** Moves the clock, and draws what follows from it. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** A cold start. */
export async function launch(services: Services) {
  if (screen.isDetached !== true) screen.unmount();
  render(<App services={services} />);
  await pass();
  await pass();
}

/** Taps the topmost control with this label or text. */
export async function tap(name: string | RegExp) {
  const target =
    screen.queryAllByLabelText(name).at(-1) ??
    screen.getAllByText(name).at(-1)!;
  fireEvent.press(target);
  await pass();
}

export async function fill(texts: Record<string, string>) {
  for (const [label, text] of Object.entries(texts)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  await pass();
}
