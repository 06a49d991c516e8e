import { MatchDevicesScreen } from './MatchDevicesScreen';
import { ReplaceGatewayScreen } from './ReplaceGatewayScreen';

export type GatewayParams = {
  ReplaceGateway: undefined;
  MatchDevices: undefined;
};

export const gatewayScreens = {
  ReplaceGateway: ReplaceGatewayScreen,
  MatchDevices: MatchDevicesScreen,
};
