import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { ProgressBar } from '../common';
import { LinkSummary } from './LinkSummary';

const PROGRESS_PERCENTS = { linking: 30, syncing: 80, linked: 100 };

interface LinkProgressProps {
  status: keyof typeof PROGRESS_PERCENTS;
}

export function LinkProgress({ status }: LinkProgressProps) {
  return (
    <>
      {status === 'linking' ? (
        <LinkSummary
          artworkState="unlinked"
          title="Connecting"
          message="Confirming your account with eBay…"
        />
      ) : (
        <LinkSummary
          artworkState="linked"
          title="Connected"
          message="Bringing in your watchlist…"
        />
      )}
      <View style={styles.progress}>
        <ProgressBar label="First sync" percent={PROGRESS_PERCENTS[status]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  progress: { width: 224, alignSelf: 'center', paddingTop: spacing.sm },
});
