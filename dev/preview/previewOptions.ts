/** The preview's query parameters, such as `?platform=android`. The first value is the default. */
const OPTION_VALUES = {
  platform: ['ios', 'android'],
  notifications: ['undetermined', 'granted', 'denied'],
  exactAlarms: ['granted', 'denied'],
  textSize: ['default', 'large'],
} as const;

export type PreviewOptions = ReturnType<typeof readPreviewOptions>;

function readOption<Name extends keyof typeof OPTION_VALUES>(
  name: Name,
): (typeof OPTION_VALUES)[Name][number] {
  const queryValue = new URLSearchParams(window.location.search).get(name);
  const values = OPTION_VALUES[name];
  return values.find(value => value === queryValue) ?? values[0];
}

export function readPreviewOptions() {
  return {
    platform: readOption('platform'),
    notifications: readOption('notifications'),
    exactAlarms: readOption('exactAlarms'),
    textSize: readOption('textSize'),
  };
}
