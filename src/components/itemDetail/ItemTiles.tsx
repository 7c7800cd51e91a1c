import { useDateFormats } from '../../hooks/common';
import type { WatchItem } from '../../types';
import { formatNumber, getEndedTimeMs } from '../../utils';
import { Tile, TileRow } from '../common';

interface ItemTilesProps {
  item: WatchItem;
  locale: string;
}

export function ItemTiles({ item, locale }: ItemTilesProps) {
  const { formatDayAndTime } = useDateFormats();
  const isActive = item.state === 'active';
  const scheduledEndTimeMs =
    item.endTime === null ? null : Date.parse(item.endTime);
  const endTimeMs = isActive ? scheduledEndTimeMs : getEndedTimeMs(item);

  if (endTimeMs === null) {
    return null;
  }
  return (
    <TileRow minTileWidths={[196, 80]}>
      <Tile
        label={isActive ? 'Ends' : 'End time'}
        value={formatDayAndTime(endTimeMs)}
      />
      {item.listingType !== 'fixed' && (
        <Tile label="Bids" value={formatNumber(item.bidCount, locale)} />
      )}
    </TileRow>
  );
}
