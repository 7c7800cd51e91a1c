export interface WidgetAuction {
  watchItemId: string;
  title: string;
  priceText: string;
  /** On the device clock, already corrected for skew. */
  endTimeEpochSeconds: number;
  /** Opens Item Detail. */
  deepLinkUrl: string;
}

export interface WidgetSnapshot {
  formatVersion: 1;
  /** On the device clock; null before the first sync. */
  syncTimeEpochSeconds: number | null;
  /** Soonest end first. */
  auctions: WidgetAuction[];
}

/** The native storage that the home-screen widgets read. Both methods redraw the widgets. */
export interface WidgetStore {
  writeSnapshot(snapshot: WidgetSnapshot): Promise<void>;
  clearSnapshot(): Promise<void>;
}
