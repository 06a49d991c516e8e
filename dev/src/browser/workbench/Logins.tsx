import { createHttpBackend } from '@noonwatt/app/src/infrastructure/backend.service.ts';
import { type ReactElement, useState } from 'react';
import type { Login } from '../../demo/panel-state.ts';
import { sendPhoneEvent } from '../phone-events.ts';
import { fileTransfer } from '../services/files.ts';
import { fileCache } from '../services/storage.ts';
import { SESSION_KEY } from '../storage-keys.ts';

const { calls } = createHttpBackend(window.location.origin, fileTransfer);

async function signInAs({ email, password }: Login): Promise<void> {
  const session = await calls.signIn({ body: { email, password } });
  await fileCache.clear();
  localStorage.setItem(SESSION_KEY, JSON.stringify(session));
  sendPhoneEvent('relaunch', null);
}

export function Logins({ logins }: { logins: Login[] }): ReactElement {
  const [failure, setFailure] = useState<Error>();
  const signIn = (login: Login): void => {
    setFailure(undefined);
    signInAs(login).catch(setFailure);
  };

  return (
    <section>
      <h2>Sign in as</h2>
      {logins.map(login => (
        <button key={login.email} className="row" onClick={() => signIn(login)}>
          <strong>{login.role}</strong>
          <small>{login.email}</small>
        </button>
      ))}
      <p>
        Or type the password <code>{logins[0]?.password}</code>.
      </p>
      {failure && <p role="alert">{failure.message}</p>}
    </section>
  );
}
