export { CategoryField } from './CategoryField';
export { FeedbackSentState } from './FeedbackSentState';
export { MessageField } from './MessageField';
export { ScreenshotField } from './ScreenshotField';
