import { StyleSheet, View } from 'react-native';
import { spacing } from '../../config';
import { TitleBlock, useAnnouncement } from '../common';
import { LinkArtwork, type LinkArtworkState } from './LinkArtwork';

interface LinkSummaryProps {
  artworkState: LinkArtworkState;
  title: string;
  message: string;
}

export function LinkSummary({
  artworkState,
  title,
  message,
}: LinkSummaryProps) {
  useAnnouncement(title);
  return (
    <View style={styles.summary}>
      <LinkArtwork state={artworkState} />
      <TitleBlock
        title={title}
        message={message}
        titleVariant="screenTitle"
        isCentered
      />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.xl, maxWidth: 304, alignSelf: 'center' },
});
