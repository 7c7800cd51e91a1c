import type { createPreviewAdapters } from './createPreviewAdapters';

declare global {
  interface Window {
    standIns: ReturnType<typeof createPreviewAdapters>;
  }
}
