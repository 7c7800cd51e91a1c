import type { WatchItem } from '../types';

/** A listing that ended early, or that has no end time, ended when a sync found out. */
export function getEndedTimeMs({
  endTime,
  deactivatedAt,
  updatedAt,
}: Pick<WatchItem, 'endTime' | 'deactivatedAt' | 'updatedAt'>): number {
  const detectionTimeMs = Date.parse(deactivatedAt ?? updatedAt);
  return endTime === null
    ? detectionTimeMs
    : Math.min(Date.parse(endTime), detectionTimeMs);
}
