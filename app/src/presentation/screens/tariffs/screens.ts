import { TariffFormScreen } from './form/TariffFormScreen';
import { TariffsScreen } from './TariffsScreen';

export type TariffParams = {
  Tariffs: undefined;
  TariffForm: { tariffId: string } | undefined;
};

export const tariffScreens = {
  Tariffs: TariffsScreen,
  TariffForm: TariffFormScreen,
};
