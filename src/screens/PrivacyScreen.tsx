import Bell from 'lucide-react-native/icons/bell';
import Bug from 'lucide-react-native/icons/bug';
import Database from 'lucide-react-native/icons/database';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash from 'lucide-react-native/icons/trash';
import {
  Banner,
  FactList,
  Screen,
  ScreenHeader,
  type Fact,
} from '../components/common';
import type { RootStackScreenProps } from '../types';

const PRIVACY_FACTS: Fact[] = [
  {
    icon: Database,
    title: 'What we store',
    description:
      'Your email, your time zone and language, your watched items, alerts and settings, and feedback you send. Your password is kept only in a scrambled form that we can’t read. Ended items are deleted after 7 days.',
  },
  {
    icon: LockKeyhole,
    title: 'Your eBay account',
    description:
      'We never see its password. We keep your eBay name and ID, and an encrypted key to read your watchlist and bids.',
  },
  {
    icon: Bell,
    title: 'Alerts',
    description:
      'On iPhone, alerts travel through Apple, so we keep your phone’s notification address.',
  },
  {
    icon: HandCoins,
    title: 'Links to eBay',
    description:
      'Links tell eBay that we sent you. If you buy, eBay may pay us a commission.',
  },
  {
    icon: Bug,
    title: 'Crash reports',
    description:
      'Google’s Crashlytics receives the error, the app version and device details. Never your email or watchlist.',
  },
  {
    icon: Trash,
    title: 'Deleting your account',
    description:
      'We erase what we store, at once. Feedback you sent stays in our support mailbox.',
  },
];

export function PrivacyScreen({ navigation }: RootStackScreenProps<'Privacy'>) {
  return (
    <Screen
      header={<ScreenHeader title="Privacy" onBack={navigation.goBack} />}
    >
      <Banner
        tone="success"
        icon={ShieldCheck}
        title="Your watchlist is private"
        message="No ads, and we never sell your data."
      />
      <FactList facts={PRIVACY_FACTS} />
    </Screen>
  );
}
