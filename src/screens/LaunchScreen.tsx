import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppLogo } from '../components/common';
import { colors } from '../config';

/** Continues the native launch screen until the app knows which screen to open. */
export function LaunchScreen() {
  return (
    <View style={styles.screen}>
      <AppLogo size={96} />
      <ActivityIndicator
        aria-label="Loading"
        color={colors.secondaryText}
        style={styles.spinner}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  spinner: { position: 'absolute', top: '68%' },
});
