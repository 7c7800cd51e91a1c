export type { Edit, QueuedEdit } from './edit';
export { readEditedData, type EditedData } from './editedData';
export { createEditQueue, type EditQueue } from './editQueue';
export { overlayItemEdits, overlayPrefsEdits } from './overlay';
export { replayEdits } from './replayEdits';
export {
  readUnscheduledChanges,
  type UnscheduledChanges,
} from './unscheduledChanges';
