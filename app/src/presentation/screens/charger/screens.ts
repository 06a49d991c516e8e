export type ChargerParams = {
  Charger: undefined;
  ChargerSettings: undefined;
};

export const chargerScreens = {};
