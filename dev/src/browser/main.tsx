import { createRoot } from 'react-dom/client';

/** Narrower than this, the window is the phone, as the workbench's frame is. */
const WORKBENCH_MIN_WIDTH = 760;

const wantsWorkbench =
  window.innerWidth >= WORKBENCH_MIN_WIDTH ||
  window.location.pathname === '/panel';
const Page = wantsWorkbench
  ? (await import('./workbench/Workbench.tsx')).Workbench
  : (await import('./BrowserApp.tsx')).BrowserApp;

const root = document.getElementById('root');
if (root) createRoot(root).render(<Page />);
