import { useSyncExternalStore } from 'react';
import { useServices } from '../../contexts';
import { SECOND_MS } from '../../utils';

type Primitive = string | number | boolean | null | undefined;

/**
 * Evaluates `selectValue` each second with the server-corrected time, rounded down to a whole
 * second. The component renders again only when the result changes.
 */
export function useClockSelector<Value extends Primitive>(
  selectValue: (currentTimeMs: number) => Value,
): Value {
  const { clock } = useServices();
  return useSyncExternalStore(clock.subscribeToTicks, () =>
    selectValue(Math.floor(clock.getCurrentTimeMs() / SECOND_MS) * SECOND_MS),
  );
}
