import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { FallbackProps } from 'react-error-boundary';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { EmptyState } from '../components/common';

/** Renders outside the navigator and the providers, any of which may be what failed. */
export function RenderErrorScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyState
          icon={TriangleAlert}
          tone="danger"
          title="Something went wrong"
          message="This screen couldn’t be shown. Your watchlist and alerts are safe."
          action={{ label: 'Reload', onPress: resetErrorBoundary }}
        />
      </ScrollView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
});
