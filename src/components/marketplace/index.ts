export { LinkActions } from './LinkActions';
export { LinkArtwork, type LinkArtworkState } from './LinkArtwork';
export { LinkExplanation } from './LinkExplanation';
export { LinkFailure } from './LinkFailure';
export { LinkProgress } from './LinkProgress';
export { LinkSummary } from './LinkSummary';
