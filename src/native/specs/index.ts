export { NativeDeviceModule, type Spec } from './NativeDeviceModule';
