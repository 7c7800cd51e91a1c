import { Screen, ScreenHeader } from '../components/common';
import {
  AboutSection,
  AccountSection,
  HelpSection,
} from '../components/settings';
import { useServices } from '../contexts';
import { useAccountActions } from '../hooks/account';
import type { RootStackScreenProps } from '../types';

/** Settings for a user who has no marketplace link, and therefore no tabs. */
export function AccountScreen({ navigation }: RootStackScreenProps<'Account'>) {
  const { adapters } = useServices();
  const accountActions = useAccountActions();
  return (
    <Screen
      header={<ScreenHeader title="Settings" onBack={navigation.goBack} />}
    >
      <AccountSection {...accountActions} />
      <HelpSection
        onOpenFeedback={() => navigation.navigate('Feedback')}
        onOpenPrivacy={() => navigation.navigate('Privacy')}
      />
      <AboutSection appVersion={adapters.config.appVersion} />
    </Screen>
  );
}
