export type GatewayParams = {
  ReplaceGateway: undefined;
};

export const gatewayScreens = {};
