import { HelpDesk } from '@noonwatt/server/support/help-desk';
import type { Demo } from '../demo.ts';

const ANSWERED = {
  subject: 'Does the battery work without internet?',
  body: 'We are changing provider next week and will be without internet for a day. Will the battery still store our solar power?',
};
const ANSWER =
  'Yes. Without a connection the gateway keeps storing surplus and keeps your reserve. It sends the readings it saved once it is back online.';

const OPEN = {
  subject: 'Four more panels on the garage',
  body: 'Our installer is adding four panels next month. Do we need to change anything in the app?',
};

export async function seedSupport({ server, newSites }: Demo): Promise<void> {
  for (const { owner, siteId } of newSites) {
    const { number } = await owner.api.createTicket({ siteId, body: ANSWERED });
    await server.get(HelpDesk).answer(number, ANSWER);
    await owner.api.createTicket({ siteId, body: OPEN });
  }
}
