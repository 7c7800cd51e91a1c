const ITEM_LINK_PATTERN = /^goingtwice:\/\/item\/([\w-]+)\/?(?:[?#]|$)/;
const AUTHORIZATION_LINK_PATTERN = /^goingtwice:\/\/marketplace\/?(?:[?#]|$)/;

export function buildItemLink(watchItemId: string): string {
  return `goingtwice://item/${watchItemId}`;
}

/** Returns the item id in `url`, or null when `url` is not an item link. */
export function parseItemLink(url: string): string | null {
  return ITEM_LINK_PATTERN.exec(url)?.[1] ?? null;
}

export function isAuthorizationLink(url: string): boolean {
  return AUTHORIZATION_LINK_PATTERN.test(url);
}

/**
 * Returns null for an absent, empty or malformed value. React Native's `URLSearchParams`
 * truncates a value at "=", which an authorization code can contain.
 */
export function readQueryParameter(url: string, name: string): string | null {
  const encodedValue = new RegExp(`[?&]${name}=([^&#]+)`).exec(url)?.[1];
  try {
    return encodedValue ? decodeURIComponent(encodedValue) : null;
  } catch {
    return null;
  }
}
