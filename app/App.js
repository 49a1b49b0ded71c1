import './src/utils/withoutEval.js';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import FeedbackRoot from './src/components/kit/FeedbackRoot.js';
import ErrorBoundary from './src/components/shell/ErrorBoundary.js';
import StorageGate from './src/components/shell/StorageGate.js';
import { PALETTES } from './src/constants/tokens.js';
import { AppStoresProvider, ServicesContext } from './src/contexts/StoresContext.js';
import RootNavigator from './src/navigation/RootNavigator.js';

/** The whole app, on the services that its entry point hands in. */
export default function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <StatusBar style="light" />
          <ServicesContext value={services}>
            <StorageGate>
              <ErrorBoundary>
                <AppStoresProvider>
                  <FeedbackRoot>
                    <RootNavigator />
                  </FeedbackRoot>
                </AppStoresProvider>
              </ErrorBoundary>
            </StorageGate>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: PALETTES.house.ground },
});
