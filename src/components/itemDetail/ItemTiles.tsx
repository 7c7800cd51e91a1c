import { useDateFormats } from '../../hooks/watchlist';
import type { WatchItem } from '../../types';
import { getEndedTimeMs } from '../../utils';
import { Tile } from '../common';
import { TileRow } from '../watchlist';

interface ItemTilesProps {
  item: WatchItem;
}

export function ItemTiles({ item }: ItemTilesProps) {
  const { formatDayAndTime } = useDateFormats();
  const scheduledEnd =
    item.endTime === null
      ? 'No end time'
      : formatDayAndTime(Date.parse(item.endTime));

  return (
    <TileRow>
      {item.state === 'active' ? (
        <Tile label="Ends" value={scheduledEnd} />
      ) : (
        <Tile label="End time" value={formatDayAndTime(getEndedTimeMs(item))} />
      )}
      {item.listingType === 'fixed' ? (
        <Tile label="Format" value="Buy It Now" />
      ) : (
        <Tile label="Bids" value={String(item.bidCount)} />
      )}
    </TileRow>
  );
}
