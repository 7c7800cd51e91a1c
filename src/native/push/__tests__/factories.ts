import type { LocalAlert } from '../../../services/adapters';

export function buildLocalAlert(
  overrides: Partial<LocalAlert> = {},
): LocalAlert {
  return {
    id: 'alert-1',
    watchItemId: 'item-1',
    kind: 'countdown',
    offsetMinutes: 2,
    title: '2 minutes left · $412.00',
    body: 'Rookie card — $412.00 — 2 minutes left',
    isSilent: false,
    threadId: null,
    triggerTimeMs: 60_000,
    ...overrides,
  };
}
