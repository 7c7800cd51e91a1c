import { useNavigationState } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet } from 'react-native';
import {
  GlowBackdrop,
  IconButton,
  Screen,
  ScreenHeader,
} from '../components/common';
import {
  LinkActions,
  LinkExplanation,
  LinkFailure,
  LinkProgress,
} from '../components/marketplace';
import { spacing } from '../config';
import { useServices } from '../contexts';
import { useLinkingFlow } from '../hooks/account';
import { useAccount } from '../hooks/data';
import type { RootStackScreenProps } from '../types';

export function ConnectMarketplaceScreen({
  navigation,
}: RootStackScreenProps<'ConnectMarketplace'>) {
  const { marketplace } = useServices();
  const { status, errorMessage } = useLinkingFlow();
  const link = useAccount().data?.marketplaceLink;
  const isAboveTabs = useNavigationState(
    state => state.routes[0]?.name === 'Tabs',
  );
  const backdrop = <GlowBackdrop verticalPosition={0.33} />;

  if (status === 'linking' || status === 'syncing' || status === 'linked') {
    return (
      <Screen backdrop={backdrop} contentStyle={styles.content}>
        <LinkProgress status={status} />
      </Screen>
    );
  }

  const header = isAboveTabs ? (
    <ScreenHeader onBack={navigation.goBack} />
  ) : (
    <ScreenHeader
      actions={
        <IconButton
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('Account')}
        />
      }
    />
  );
  return (
    <Screen
      backdrop={backdrop}
      header={header}
      footer={
        <LinkActions
          status={status}
          isReconnecting={Boolean(link)}
          onConnect={marketplace.linkAccount}
          onRetrySync={marketplace.runFirstSync}
          onSkipSync={marketplace.resetLinking}
        />
      }
      contentStyle={styles.content}
    >
      {status === 'idle' || status === 'authorizing' ? (
        <LinkExplanation previousUsername={link?.username} />
      ) : (
        <LinkFailure status={status} errorMessage={errorMessage} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
});
