import qrCode from 'qrcode';
import type { GatewayLabel } from '../gateways/gateway-fleet.ts';

/** The QR code holds the pairing code and nothing else. */
export function terminalLabel({ pairingCode }: GatewayLabel): Promise<string> {
  return qrCode.toString(pairingCode, { type: 'terminal', small: true });
}

/** A sticker of 40 by 50 mm. */
export async function svgLabel({
  serial,
  pairingCode,
}: GatewayLabel): Promise<string> {
  const picture = await qrCode.toString(pairingCode, {
    type: 'svg',
    width: 200,
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="40mm" height="50mm"
  viewBox="0 0 200 250" font-family="monospace" text-anchor="middle">
  <rect width="200" height="250" fill="#fff"/>
  ${picture}
  <text x="100" y="208" font-size="26" font-weight="bold">${pairingCode.slice(0, 4)}-${pairingCode.slice(4)}</text>
  <text x="100" y="232" font-size="12">Noonwatt ${serial}</text>
</svg>
`;
}
