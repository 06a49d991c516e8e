import {
  gatewayErrors,
  memberErrors,
  siteErrors,
} from '@noonwatt/core/contract';
import { MINUTE, SECOND } from '@noonwatt/core/time';
import { expect } from 'vitest';
import { BRUSSELS_HOME } from '../../harness/index.ts';
import { FLAT } from '../../simulator/sites.ts';
import { contractTests } from './subjects.fixture.ts';

const test = contractTests();

test('only a known, free and online gateway makes a site', async subject => {
  const { api } = await subject.signUp();
  const pair = (pairingCode: string) =>
    api.pairSite({ body: { ...BRUSSELS_HOME, pairingCode } });
  const code = await subject.addGateway({ isOnline: true });
  const silent = await subject.addGateway({ isOnline: false });

  const site = await pair(code.toLowerCase());
  await expect(pair(code)).rejects.toEqual(gatewayErrors.alreadyClaimed());
  await expect(pair(silent)).rejects.toEqual(gatewayErrors.gatewayOffline());
  await expect(pair('ZZZZZZZZ')).rejects.toEqual(gatewayErrors.codeUnknown());
  expect(site).toMatchObject({ timezone: 'Europe/Brussels', role: 'owner' });
  expect(await api.listSites({ query: {} })).toMatchObject([site]);

  await api.deleteSite({ siteId: site.id });
  expect((await pair(code)).id).not.toBe(site.id);
});

test('a change is read back, and a bad one refused', async subject => {
  const { api, siteId } = await subject.addSite();
  await api.updateSite({ siteId, body: { name: 'Barn' } });
  await expect(
    api.updateSite({ siteId, body: { tilt: 91 } }),
  ).rejects.toMatchObject({ status: 400, code: 'invalid_request' });

  expect(await api.getSite({ siteId })).toMatchObject({
    name: 'Barn',
    tilt: 35,
    hasBattery: true,
  });
});

test('live state follows the gateway until it stops sending', async subject => {
  const { api, siteId, gateway } = await subject.addSite(FLAT);
  gateway.house.forced = { loadW: 700 };
  await subject.pass(10 * SECOND);
  const figures = { gridW: 700, solarW: null, charger: null, devices: [] };
  expect(await api.getLive({ siteId })).toMatchObject({
    online: true,
    ...figures,
  });

  gateway.linkUp = false;
  subject.clock.advance(3 * MINUTE);
  expect(await api.getLive({ siteId })).toMatchObject({
    online: false,
    ...figures,
  });
});

test('an invitation turns a stranger into a member, but no owner', async subject => {
  const { api: owner, siteId } = await subject.addSite();
  const { api, email } = await subject.signUp();
  const invite = () => owner.inviteMember({ siteId, body: { email } });

  await api.declineInvitation({ invitationId: (await invite()).id });
  const { id } = await invite();
  await expect(invite()).rejects.toEqual(memberErrors.alreadyInvited());
  await expect(api.getLive({ siteId })).rejects.toEqual(siteErrors.notFound());
  expect(await api.listInvitations()).toMatchObject([{ id, siteName: 'Home' }]);

  await api.acceptInvitation({ invitationId: id });
  expect(await api.listMembers({ siteId })).toHaveLength(2);
  await expect(api.deleteSite({ siteId })).rejects.toEqual(
    siteErrors.ownersOnly(),
  );
  await expect(owner.leaveSite({ siteId })).rejects.toEqual(
    memberErrors.ownerCannotLeave(),
  );

  await owner.removeMember({ siteId, memberId: id });
  expect(await api.listSites({ query: {} })).toEqual([]);
});
