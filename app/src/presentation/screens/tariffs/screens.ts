export type TariffParams = {
  Tariffs: undefined;
  TariffForm: { tariffId: string } | undefined;
};

export const tariffScreens = {};
