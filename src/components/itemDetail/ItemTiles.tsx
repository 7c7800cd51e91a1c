import { useDateFormats } from '../../hooks/watchlist';
import type { WatchItem } from '../../types';
import { describeShipping, getEndedTimeMs } from '../../utils';
import { Tile } from '../common';
import { TileRow } from '../watchlist';

interface ItemTilesProps {
  item: WatchItem;
  locale: string;
}

export function ItemTiles({ item, locale }: ItemTilesProps) {
  const { formatDayAndTime } = useDateFormats();
  const { shippingText, totalText } = describeShipping(item, locale);
  const isActive = item.state === 'active';
  const scheduledEndTimeMs =
    item.endTime === null ? null : Date.parse(item.endTime);
  const endTimeMs = isActive ? scheduledEndTimeMs : getEndedTimeMs(item);

  return (
    <>
      {endTimeMs !== null && (
        <TileRow>
          <Tile
            label={isActive ? 'Ends' : 'End time'}
            value={formatDayAndTime(endTimeMs)}
          />
          {item.listingType !== 'fixed' && (
            <Tile label="Bids" value={String(item.bidCount)} />
          )}
        </TileRow>
      )}
      <TileRow>
        <Tile label="Shipping" value={shippingText} />
        <Tile label="Total" value={totalText} />
      </TileRow>
    </>
  );
}
