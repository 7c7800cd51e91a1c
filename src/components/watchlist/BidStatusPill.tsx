import type { WatchItem } from '../../types';
import { StatusPill } from '../common';

type BidStatusPillProps = Pick<WatchItem, 'bidStatus'>;

export function BidStatusPill({ bidStatus }: BidStatusPillProps) {
  switch (bidStatus) {
    case 'winning':
      return <StatusPill label="Winning" tone="success" />;
    case 'outbid':
      return <StatusPill label="Outbid" tone="danger" />;
    case null:
      return null;
  }
}
