import { MINUTE } from '@noonwatt/core/time';
import type { ReactNode } from 'react';
import { Tile, TileGrid } from '../../components';
import {
  useAppNavigation,
  useNow,
  useRemote,
  useSite,
  useTheme,
} from '../../hooks';
import { currentPriceStore } from '../../store/tariffs.store';
import { AddTariffPrompt } from './AddTariffPrompt';
import { describeCheapTime, describeExportPrice } from './price-words';

/** A few polls have failed by then, so the price may have changed. */
const STALE_AFTER_MS = 3 * MINUTE;

/** The price of this quarter-hour and the next cheap window. */
export function PriceCard(): ReactNode {
  const { siteId, isOwner, format } = useSite();
  const { navigate } = useAppNavigation();
  const { tones } = useTheme();
  const now = useNow();
  const { data: price } = useRemote(currentPriceStore, { siteId });
  if (!price) return null;
  if (!price.tariffKind) {
    // The setup card asks owners already.
    return isOwner ? null : (
      <AddTariffPrompt toSee="prices, costs and savings" />
    );
  }

  const { importPrice, exportPrice, serverTime } = price;
  const isStale = now - Date.parse(serverTime) > STALE_AFTER_MS;
  const isPublished = importPrice !== null;
  return (
    <TileGrid>
      <Tile
        icon="cash"
        label={
          isStale ? `Price at ${format.dayTime(serverTime, now)}` : 'Price now'
        }
        value={isPublished ? format.pricePerKwh(importPrice) : 'Not known'}
        detail={describeExportPrice(exportPrice, format)}
        isStale={isStale}
        onPress={isOwner ? () => navigate('Tariffs') : undefined}
      />
      <Tile
        icon="clock-outline"
        color={tones.good.solid}
        isStale={isStale}
        {...describeCheapTime(price, now, format)}
      />
    </TileGrid>
  );
}
