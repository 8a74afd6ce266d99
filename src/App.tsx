import {useEffect, useState, type ReactElement} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';

import {ErrorBoundary} from 'components/layout/ErrorBoundary';
import {ServicesContext} from 'hooks/useServices';
import {AppToastProvider} from 'navigation/AppToastProvider';
import {RootNavigator} from 'navigation/RootNavigator';
import {WriteFailureBar} from 'navigation/WriteFailureBar';
import type {Services} from 'services/types';
import {loadAccount} from 'store/accountThunks';
import {createStore} from 'store/createStore';
import {loadSettingsAndSummaries} from 'store/loadThunks';
import {colors} from 'theme';

export function App({services}: {services: Services}): ReactElement {
  const [store] = useState(() => createStore(services));

  useEffect(() => {
    store.dispatch(loadSettingsAndSummaries());
    store.dispatch(loadAccount());
  }, [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <AppToastProvider>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
                <WriteFailureBar />
              </AppToastProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
