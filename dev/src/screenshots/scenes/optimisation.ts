import type { Scenes } from '../scene.ts';

export const optimisationScenes: Scenes = {
  optimisation: {
    async play({ phone, shoot }) {
      await phone.tap('Optimisation');
      await shoot('optimisation');
      await phone.tap('Tomorrow');
      await phone
        .text('Towel rail is on')
        .evaluate(row => row.scrollIntoView({ block: 'center' }));
      await shoot('optimisation-tomorrow');
      await phone.tap('Towel rail is on');
      await shoot('optimisation-override');
    },
  },
};
