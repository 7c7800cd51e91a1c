import Eye from 'lucide-react-native/icons/eye';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { FactList, type Fact } from '../common';
import { LinkSummary } from './LinkSummary';

const LINK_FACTS: Fact[] = [
  {
    icon: LockKeyhole,
    title: 'You sign in on eBay',
    description: 'We never see or store your eBay password.',
  },
  {
    icon: RefreshCw,
    title: 'Always in sync',
    description: 'Watch an item on eBay and it appears here.',
  },
  {
    icon: Eye,
    title: 'We only look',
    description: 'Going Twice never bids or buys for you.',
  },
];

interface LinkExplanationProps {
  /** The eBay username of an expired or revoked link. */
  previousUsername: string | undefined;
}

export function LinkExplanation({ previousUsername }: LinkExplanationProps) {
  return (
    <>
      {previousUsername === undefined ? (
        <LinkSummary
          artworkState="unlinked"
          title="Connect eBay"
          message="Link your account once, and your watchlist follows you here."
        />
      ) : (
        <LinkSummary
          artworkState="unlinked"
          title="Reconnect eBay"
          message={`Sign in as ${previousUsername} to keep your targets and reminders. Using another account deletes them.`}
        />
      )}
      <FactList facts={LINK_FACTS} />
    </>
  );
}
