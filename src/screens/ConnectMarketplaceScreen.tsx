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
import { useLinkingFlow } from '../hooks/account';
import type { RootStackScreenProps } from '../types';

export function ConnectMarketplaceScreen({
  navigation,
}: RootStackScreenProps<'ConnectMarketplace'>) {
  const {
    status,
    errorMessage,
    username,
    isReconnecting,
    linkAccount,
    retrySync,
    openWatchlist,
  } = useLinkingFlow(navigation);

  if (status === 'linking' || status === 'syncing' || status === 'linked') {
    return (
      <Screen backdrop={<GlowBackdrop />} contentStyle={styles.content}>
        <LinkProgress status={status} />
      </Screen>
    );
  }

  const header = isReconnecting ? (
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
      backdrop={<GlowBackdrop />}
      header={header}
      footer={
        <LinkActions
          status={status}
          onConnect={linkAccount}
          onRetrySync={retrySync}
          onSkipSync={openWatchlist}
        />
      }
      contentStyle={styles.content}
    >
      {status === 'idle' || status === 'authorizing' ? (
        <LinkExplanation previousUsername={username} />
      ) : (
        <LinkFailure status={status} errorMessage={errorMessage} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.xl },
});
