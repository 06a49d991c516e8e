export type TariffParams = {
  Tariffs: undefined;
  TariffForm: undefined;
};

export const tariffScreens = {};
