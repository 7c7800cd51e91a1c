import { ErrorMessage } from '../common';
import { LinkSummary, type LinkSummaryProps } from './LinkSummary';

const FAILURE_SUMMARIES = {
  cancelled: {
    artworkState: 'warning',
    title: 'Not connected yet',
    message:
      'The eBay page closed before you finished. Try again when you’re ready.',
  },
  refused: {
    artworkState: 'failed',
    title: 'Access wasn’t granted',
    message:
      'Going Twice needs your permission to read your watchlist. Try again, and agree on eBay’s page.',
  },
  failed: {
    artworkState: 'failed',
    title: 'Couldn’t connect',
    message: 'Nothing has changed on your eBay account.',
  },
  syncFailed: {
    artworkState: 'warning',
    title: 'Couldn’t load your watchlist',
    message:
      'eBay is connected. Try again now, or carry on while we keep trying.',
  },
} satisfies Record<string, LinkSummaryProps>;

interface LinkFailureProps {
  status: keyof typeof FAILURE_SUMMARIES;
  errorMessage: string | null;
}

export function LinkFailure({ status, errorMessage }: LinkFailureProps) {
  return (
    <>
      <LinkSummary {...FAILURE_SUMMARIES[status]} />
      <ErrorMessage isBoxed message={errorMessage ?? undefined} />
    </>
  );
}
