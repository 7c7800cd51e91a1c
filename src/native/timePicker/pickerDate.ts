/** The picker works in a fixed zone, because Hermes and the OS can disagree on the local one. */
export const PICKER_TIME_ZONE = 'GMT';

export function parsePickerDate(time: string): Date {
  return new Date(`2000-01-01T${time}:00Z`);
}

export function formatPickerDate(date: Date): string {
  return date.toISOString().slice(11, 16);
}
