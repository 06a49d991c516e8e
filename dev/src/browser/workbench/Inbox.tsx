import { parseSignInLink } from '@noonwatt/core/contract';
import type { ReactElement } from 'react';
import type { CaughtMail } from '../../mail/caught-mail.ts';
import { sendPhoneEvent } from '../phone-events.ts';

export function Inbox({ mails }: { mails: CaughtMail[] }): ReactElement {
  return (
    <section>
      <h2>Caught mail</h2>
      {mails.length === 0 && <p>Sign-in codes and other mail show here.</p>}
      {mails.map(({ to, subject, text, code, link }, index) => (
        <div key={index} className="row">
          <details>
            <summary>
              {subject}
              <small>
                To {to.join(', ')} {code && <code>{code}</code>}
              </small>
            </summary>
            <pre>{text}</pre>
          </details>
          {link && parseSignInLink(link) && (
            <button onClick={() => sendPhoneEvent('link', link)}>
              Open link
            </button>
          )}
        </div>
      ))}
    </section>
  );
}
