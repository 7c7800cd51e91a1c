import type { PickedImage } from '../../src/services';

// The DOM's FormData type replaces React Native's here, so this restores the latter's file overload.
declare global {
  interface FormData {
    append(name: string, value: PickedImage): void;
  }
}
