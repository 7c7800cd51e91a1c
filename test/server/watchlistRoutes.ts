import type { ItemChanges, MarketplaceLink } from '../../src/types';
import { createMarketplaceLink } from '../factories';
import { requireRow, type RouteHandlers } from './routeTypes';
import type { ServerData } from './serverData';

function storeLink<Link extends MarketplaceLink | null>(data: ServerData, marketplaceLink: Link): Link {
  data.account = { ...requireRow(data.account), marketplaceLink };
  return marketplaceLink;
}

function updateItems(data: ServerData, itemIds: string[], changes: ItemChanges): void {
  data.items = data.items.map(item => {
    if (!itemIds.includes(item.id)) {
      return item;
    }
    const updatedItem = { ...item, ...changes };
    return { ...updatedItem, targetCurrency: updatedItem.targetPrice ? item.currency : null };
  });
}

export const watchlistRoutes: RouteHandlers = {
  'POST /marketplace/authorization': () => ({
    authorizationUrl: 'https://marketplace.test/authorize',
    state: 'authorization-state',
  }),

  'POST /marketplace/link': data => storeLink(data, createMarketplaceLink({ lastSyncAt: null })),

  'DELETE /marketplace/link': data => {
    storeLink(data, null);
    data.items = [];
    data.endedItems = [];
    data.localAlerts = [];
    data.liveActivities = [];
  },

  'POST /sync': (data, { receivedAt }) => {
    const link = requireRow(data.account?.marketplaceLink);
    if (link.status !== 'active') {
      return link;
    }
    data.items = data.marketplaceItems ?? data.items;
    return storeLink(data, { ...link, lastSyncAt: receivedAt });
  },

  'GET /watchlist': (data, { query }) => ({
    items: query.state === 'ended' ? data.endedItems : data.items,
  }),

  'PATCH /items/{id}': (data, { path, body: { editedAt: _, ...changes } }) => {
    const itemId = path.replace('/items/', '');
    updateItems(data, [itemId], changes);
    return requireRow(data.items.find(item => item.id === itemId));
  },

  'PATCH /items': (data, { body: { itemIds, alertsEnabled } }) =>
    updateItems(data, itemIds, { alertsEnabled }),
};
