import { join } from 'node:path';
import { Command, Option } from 'commander';
import { PHONE_SIZE } from '../chromium/phone.ts';
import { Stage } from '../chromium/stage.ts';
import { typedNumber, typedPath } from '../command-line.ts';
import { startDemoServer } from '../demo/demo-server.ts';
import type { Demo } from '../demo/demo.ts';
import { openDemo } from '../demo/open-demo.ts';
import { REPORT_INTERVAL_MS } from '../simulator/installation.ts';
import { type PictureOptions, takePictures, THEMES } from './take-pictures.ts';
import { copyDemoDatabase, SCENE_TIME } from './demo-database.ts';
import type { Scene } from './scene.ts';
import { SCENES } from './scenes/index.ts';

/** Time for the first commands to be obeyed and reported. */
const WARM_UP_MS = 3 * REPORT_INTERVAL_MS;

type Options = PictureOptions & { scale: number; reseed: boolean };

async function play(
  [name, scene]: [string, Scene],
  stage: Stage,
  demo: Demo,
  options: Options,
): Promise<void> {
  const site = demo.sites.find(({ key }) => key === (scene.site ?? 'home'));
  if (!site) throw new Error(`The demo has no site ${scene.site}.`);
  const role = scene.as ?? site.ownedBy;
  const phone = await stage.openPhone({
    ...(role !== 'visitor' && { user: demo.users[role], siteId: site.siteId }),
    viewport: { ...PHONE_SIZE, width: options.width },
    deviceScaleFactor: options.scale,
  });
  const shoot = (picture: string): Promise<void> =>
    takePictures(phone, picture, options);

  const faults: unknown[] = [];
  const props = { phone, stage, site, users: demo.users, shoot };
  await scene.play(props).catch(async error => {
    const path = join(options.folder, `${name}-failed.png`);
    await phone.page.screenshot({ path });
    faults.push(error, `See ${path}`);
  });
  for (const fault of [...faults, ...(await stage.closePhones())]) {
    console.error(`${name}:`, fault);
    process.exitCode = 1;
  }
}

async function playAll(
  scenes: [string, Scene][],
  options: Options,
): Promise<void> {
  const database = await copyDemoDatabase(options.reseed);
  const server = await startDemoServer(database.url, SCENE_TIME);
  let stage: Stage | undefined;
  try {
    const demo = await openDemo(server);
    stage = await Stage.start(server);
    for (const { gateway } of demo.sites) stage.gateways.add(gateway);
    await stage.pass(WARM_UP_MS);
    for (const scene of scenes) await play(scene, stage, demo, options);
  } finally {
    await stage?.stop();
    await server.stop();
    await database.drop();
  }
}

await new Command('npm run screenshots --')
  .description("Saves pictures of the app's screens, with the demo's data.")
  .argument('<folder>', 'where the pictures go', typedPath)
  .argument('[scenes...]', 'only the scenes whose names hold one of these')
  .option('--width <points>', "the phone's", typedNumber, PHONE_SIZE.width)
  .option('--scale <pixels>', 'pixels a point', typedNumber, 1)
  .addOption(new Option('--theme <theme>', 'only this one').choices(THEMES))
  .option('--tall', 'show all that scrolls', false)
  .option('--reseed', "make the demo's data anew", false)
  .action(
    async (folder: string, words: string[], options: Options, command) => {
      const scenes = Object.entries(SCENES).filter(
        ([name]) =>
          words.length === 0 || words.some(word => name.includes(word)),
      );
      if (scenes.length === 0) {
        command.error(`The scenes are: ${Object.keys(SCENES).join(', ')}.`);
      }
      await playAll(scenes, { ...options, folder });
    },
  )
  .parseAsync();
