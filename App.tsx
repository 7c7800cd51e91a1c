import { ErrorBoundary } from 'react-error-boundary';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import { colors } from './src/config';
import { ServicesProvider, ToastProvider } from './src/contexts';
import { RootNavigator } from './src/navigation';
import { RenderErrorScreen } from './src/screens';
import type { Services } from './src/services';

interface AppProps {
  services: Services;
}

export function App({ services }: AppProps) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="light-content" />
        <ErrorBoundary
          FallbackComponent={RenderErrorScreen}
          onError={error => services.reportError(error)}
        >
          <ServicesProvider services={services}>
            <ToastProvider>
              <RootNavigator />
            </ToastProvider>
          </ServicesProvider>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
