import type { CurrentPrice } from '@noonwatt/core/contract';
import { capitalise, type Formats } from '@noonwatt/core/format';
import { type Instant, MINUTE } from '@noonwatt/core/time';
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

/** A few polls have failed by then, so the price may have changed. */
const STALE_AFTER_MS = 3 * MINUTE;

interface TileWords {
  label: string;
  value: string;
  detail: string;
}

function cheapTimeInWords(
  { cheapWindow, tariffKind }: CurrentPrice,
  now: Instant,
  format: Formats,
): TileWords {
  const label = 'Next cheap window';
  if (!cheapWindow) {
    return tariffKind === 'dynamic'
      ? {
          label,
          value: 'Not known yet',
          detail: 'Prices come out each afternoon',
        }
      : { label, value: 'None', detail: 'Your price is the same all day' };
  }
  const { start, end, importPrice } = cheapWindow;
  const about = `about ${format.pricePerKwh(importPrice)}`;
  const isRunning = Date.parse(start) <= now && now < Date.parse(end);
  const day = capitalise(format.day(isRunning ? end : start, now));
  return {
    label: isRunning ? 'Cheap now' : label,
    value: isRunning
      ? `Until ${format.time(end)}`
      : format.timeRange(start, end),
    detail: `${day}, ${about}`,
  };
}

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
        detail={
          isPublished
            ? `Export pays ${format.pricePerKwh(exportPrice)}`
            : 'The market price has not arrived'
        }
        isStale={isStale}
        onPress={isOwner ? () => navigate('Tariffs') : undefined}
      />
      <Tile
        icon="clock-outline"
        color={tones.good.solid}
        isStale={isStale}
        {...cheapTimeInWords(price, now, format)}
      />
    </TileGrid>
  );
}
