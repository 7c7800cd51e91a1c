import { LinkSummary } from './LinkSummary';

interface LinkFailureProps {
  status: 'cancelled' | 'refused' | 'failed' | 'syncFailed';
  errorMessage: string | null;
}

export function LinkFailure({ status, errorMessage }: LinkFailureProps) {
  switch (status) {
    case 'cancelled':
      return (
        <LinkSummary
          artworkState="warning"
          title="Not connected yet"
          message="The eBay page closed before you finished. Try again when you’re ready."
        />
      );
    case 'refused':
      return (
        <LinkSummary
          artworkState="failed"
          title="Access wasn’t granted"
          message="Going Twice needs your permission to read your watchlist. Try again, and agree on eBay’s page."
        />
      );
    case 'failed':
      return (
        <LinkSummary
          artworkState="failed"
          title="Couldn’t connect"
          message={errorMessage ?? ''}
        />
      );
    case 'syncFailed':
      return (
        <LinkSummary
          artworkState="warning"
          title="Almost there"
          message={`Your account is linked. ${errorMessage}`}
        />
      );
  }
}
