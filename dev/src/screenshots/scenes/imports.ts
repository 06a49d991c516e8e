import { daysInterval } from '@noonwatt/core/time';
import { dragChart } from '../../chromium/chart-gestures.ts';
import { pickFile } from '../../chromium/pick-file.ts';
import { sampleFile } from '../../simulator/sample-files.ts';
import type { Scenes } from '../scene.ts';

export const importsScenes: Scenes = {
  imports: {
    async play({ phone, site: { spec, owner, siteId }, shoot }) {
      await phone.tap('Settings');
      await phone.tap('Import history');
      await shoot('imports');
      await phone.tap('From anywhere else');
      await shoot('imports-plain-layout');
      await phone.tap('Close');

      const bill = { name: 'bill.csv', text: 'Month,Amount\nMay,84.10\n' };
      await pickFile(phone, 'Choose a file', bill);
      await shoot('imports-refused');
      const spring = daysInterval('2024-01-01', '2024-07-01', spec.timezone);
      await pickFile(phone, 'Choose another file', {
        name: 'first-half-2024.csv',
        text: sampleFile('enphase', spec, spring),
      });
      await shoot('imports-preview');
      await phone.tap('Import this file');
      await phone.text('Added to your history').waitFor();
      await shoot('imports-done');
      const [newest] = await owner.api.listImports({ siteId });
      if (newest) await owner.api.undoImport({ siteId, importId: newest.id });
    },
  },
  'imports-empty': {
    site: 'flat',
    async play({ phone, shoot }) {
      await phone.tap('Settings');
      await phone.tap('Import history');
      await shoot('imports-empty');
    },
  },
  corrections: {
    async play({ phone, shoot }) {
      await phone.tap('Settings');
      await phone.tap('Corrections');
      await shoot('corrections');
      await phone.tap('Add a correction');
      await shoot('correction-new');
      await phone.tap('History');
      await phone.tap('Previous day');
      await dragChart(phone, 0.2, 0.56);
      await phone.tap(/^Correct .*\d/);
      await shoot('correction-from-history');
    },
  },
  gateway: {
    async play({ phone, stage, site: { siteId }, shoot }) {
      // As after a replacement, without taking the other scenes' gateway away.
      await stage.server.sql(
        "UPDATE devices SET former_key = key, key = NULL WHERE site_id = $1 AND kind = 'socket'",
        [siteId],
      );
      await stage.pass();
      await phone.tap('Settings');
      await phone.tap('Replace the gateway');
      await shoot('gateway-replace');
      await phone.tap('Match devices');
      await shoot('gateway-match');
      for (const name of ['Boiler', 'Towel rail']) {
        await phone.tap(`Match ${name}`);
        await phone.tap('Yes, match');
      }
    },
  },
};
