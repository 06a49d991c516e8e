import { type BodyOf, gatewayReplacementSchema } from '@noonwatt/core/contract';
import { countOf } from '@noonwatt/core/format';
import type { ReactNode } from 'react';
import {
  Card,
  Form,
  Hero,
  ListRow,
  RowGroup,
  Screen,
  showBanner,
  SubmitButton,
} from '../../components';
import { useAppNavigation, useRemote, useSite } from '../../hooks';
import { confirm } from '../../store';
import { replaceGateway, silentDevicesStore } from '../../store/gateway.store';
import { PAIRING_CODE_REFUSALS, PairingCodeField } from './PairingCodeField';

function mayRetire(serial: string): Promise<boolean> {
  return confirm({
    title: 'Replace the gateway?',
    message: `${serial} will stop reporting to this site and controlling it. Rules wait until you have matched their devices.`,
    confirmLabel: 'Replace',
  });
}

export function ReplaceGatewayScreen(): ReactNode {
  const { site, siteId } = useSite();
  const { gatewaySerial } = site;
  const navigation = useAppNavigation();
  const silent = useRemote(silentDevicesStore, { siteId }).data ?? [];

  async function replace(body: BodyOf<'replaceGateway'>): Promise<void> {
    if (gatewaySerial && !(await mayRetire(gatewaySerial))) return;
    const hasDevicesToMatch = await replaceGateway({ siteId, body });
    showBanner({ tone: 'good', title: 'Gateway replaced' });
    if (hasDevicesToMatch) navigation.replace('MatchDevices');
    else navigation.goBack();
  }

  return (
    <Form
      schema={gatewayReplacementSchema}
      initialValues={{}}
      onSubmit={replace}
      refusalFields={PAIRING_CODE_REFUSALS}
      asksBeforeLeaving={false}
    >
      <Screen
        title="Replace gateway"
        canRefresh={false}
        footer={<SubmitButton label="Use this gateway" />}
      >
        <Hero
          icon="router-wireless"
          eyebrow={
            gatewaySerial
              ? `Now on ${gatewaySerial}`
              : 'This site has no gateway'
          }
          title="Your history and settings stay"
          detail="Connect the new gateway to power and your network, then enter its code."
        />
        <Card>
          <PairingCodeField />
        </Card>
        {silent.length > 0 && (
          <RowGroup>
            <ListRow
              icon="link-variant"
              title="Match devices"
              detail={`${countOf(silent.length, 'device')} not reported`}
              onPress={() => navigation.navigate('MatchDevices')}
            />
          </RowGroup>
        )}
      </Screen>
    </Form>
  );
}
