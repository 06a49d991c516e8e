import { type RouteName, routes } from '@noonwatt/core/contract';
import {
  requestRoute,
  startTestServer,
  type TestServer,
} from '@noonwatt/dev/harness/index';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { type FurnishedSite, furnishSite } from './furnished-site.ts';
import { dumpTables } from './tables.ts';

const names = (list: string) => list.trim().split(/\s+/) as RouteName[];

// Written apart from the contract, so that a slip there fails here.
const WHO_MAY_CALL = {
  anyone: names(
    'signUp requestMagicLink confirmCode signIn getSupportContacts',
  ),
  users: names(`
    getMe setPassword listSites pairSite listPostcodeCountries findPostcode
    listInvitations acceptInvitation declineInvitation listNotifications
    markNotificationsRead getNotificationSettings updateNotificationSettings
    exportMyData previewAccountDeletion signOut deleteAccount`),
  // Within these two, what removes something comes after what needs it.
  members: names(`
    getSite getLive listMembers listTickets createTicket
    getReadings listRecordedDays exportReadings getComparison exportComparison
    listImports listCorrections listSilentDevices
    listTariffs listPriceZones listPricePoints getCurrentPrice getSavings
    getCommand postCommand getBattery updateBattery getCharger updateCharger
    listSchedules previewSchedule addSchedule updateSchedule deleteSchedule
    listChargeSessions exportChargeSessions
    getPlan getForecast setOptimisationMode undoOverride overrideBlock
    listRules addRule updateRule deleteRule
    listDevices discoverDevices addDevice updateDevice removeDevice leaveSite`),
  owners: names(`
    updateSite inviteMember removeMember addTariff replaceTariff deleteTariff
    undoImport importFile createCorrection undoCorrection
    carryOnDevice replaceGateway deleteSite`),
  gateways: names('sendMessages fetchCommands acknowledgeCommand'),
};
const { anyone, users, members, owners, gateways } = WHO_MAY_CALL;
const ofSite = [...members, ...owners];

let server: TestServer;
let home: FurnishedSite;
beforeAll(async () => {
  server = await startTestServer();
  home = await furnishSite(server);
});
afterAll(() => server.stop());

/** Calls each route in turn, and gives those whose answer does not match. */
async function answersOtherThan(
  expected: RegExp,
  list: RouteName[],
  token?: string,
  requestFor = home.requestFor,
) {
  const others = [];
  for (const name of list) {
    const reply = await requestRoute(server.url, name, requestFor(name), token);
    const answer = `${reply.status} ${await reply.text()}`;
    if (!expected.test(answer)) others.push(`${name}: ${answer.slice(0, 200)}`);
  }
  return others;
}

it('knows every route of the contract, and every one that the server has', async () => {
  const known = Object.values(WHO_MAY_CALL).flat();
  expect(known.toSorted()).toEqual(Object.keys(routes).sort());

  const { paths } = await (await fetch(`${server.url}/openapi.json`)).json();
  const served = Object.values(paths)
    .flatMap(Object.values)
    .map(({ operationId }) => operationId);
  expect(served.sort()).toEqual(
    [...known, 'checkHealth', 'showSignInPage'].sort(),
  );
});

it('lets a visitor only sign in and reach support', async () => {
  expect(await answersOtherThan(/^2|code_expired/, anyone)).toEqual([]);
  for (const token of [undefined, 'made-up']) {
    expect(
      await answersOtherThan(/^401/, [...users, ...ofSite, ...gateways], token),
    ).toEqual([]);
  }
});

it("keeps users' tokens and gateways' secrets apart", async () => {
  expect(
    await answersOtherThan(/^401/, [...users, ...ofSite], home.gateway.secret),
  ).toEqual([]);
  expect(await answersOtherThan(/^401/, gateways, home.owner.token)).toEqual(
    [],
  );
  expect(await answersOtherThan(/^200/, gateways, home.gateway.secret)).toEqual(
    [],
  );
});

it("lets any user manage their account, and shows them nothing of another's", async () => {
  const fine = new RegExp(`^(2..|404) (?![^]*${home.siteId})`);
  for (const name of users) {
    const { token } = await server.signUp();
    expect(await answersOtherThan(fine, [name], token)).toEqual([]);
  }
});

it('tells a stranger, an invitee and a removed member that the site does not exist', async () => {
  const { owner, siteId } = home;
  const removed = await server.addMember(home);
  const membership = (await owner.api.listMembers({ siteId })).find(
    ({ userId }) => userId === removed.id,
  );
  await owner.api.removeMember({ siteId, memberId: membership!.id });

  for (const { token } of [
    await server.signUp(),
    await server.signUp('invited@example.com'),
    removed,
  ]) {
    expect(
      await answersOtherThan(/^404.*site_not_found/, ofSite, token),
    ).toEqual([]);
  }
});

it("gives a neighbour nothing for naming the site's things under their own site", async () => {
  const { owner, siteId, gateway } = await furnishSite(server);
  const viaOwnSite = (name: RouteName) => ({
    ...home.requestFor(name),
    siteId,
  });
  const namingThings = ofSite.filter(name =>
    /[\da-f-]{36}/.test(
      JSON.stringify({ ...home.requestFor(name), siteId: '' }),
    ),
  );
  await server.runJobs();
  const before = await dumpTables(server);

  expect(
    await answersOtherThan(/^4/, namingThings, owner.token, viaOwnSite),
  ).toEqual([]);
  expect(
    await answersOtherThan(/^404/, ['acknowledgeCommand'], gateway.secret),
  ).toEqual([]);
  expect(await dumpTables(server)).toEqual(before);
});

it("lets a member view and control, and refuses an owner's actions and limits", async () => {
  const { member, siteId } = home;
  const refusal = { status: 403 };
  for (const body of [
    { gridLimitW: 20_000 },
    { minPowerW: 2000 },
    { maxPowerW: 22_000 },
  ]) {
    await expect(
      member.api.updateCharger({ siteId, body }),
    ).rejects.toMatchObject(refusal);
  }
  for (const body of [{ capacityKwh: 20 }, { maxPowerW: 9000 }]) {
    await expect(
      member.api.updateBattery({ siteId, body }),
    ).rejects.toMatchObject(refusal);
  }
  expect(await answersOtherThan(/^403/, owners, member.token)).toEqual([]);
  expect(await answersOtherThan(/^2/, members, member.token)).toEqual([]);
});

it.each(['members', 'owners'] as const)(
  'lets an owner do all that is for %s',
  async group => {
    const { owner, requestFor } = await furnishSite(server);
    expect(
      await answersOtherThan(
        /^2|owner_cannot_leave/,
        WHO_MAY_CALL[group],
        owner.token,
        requestFor,
      ),
    ).toEqual([]);
  },
);
