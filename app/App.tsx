import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ConfirmHost} from './src/components/dialog/ConfirmHost';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {paperTheme} from './src/components/libraryThemes';
import {Lockable} from './src/components/lock/Lockable';
import {reportError} from './src/components/reportError';
import {colors} from './src/components/theme';
import {ToastHost} from './src/components/toast/ToastHost';
import {startCrashReports} from './src/device/crashReports';
import {TranslationProvider} from './src/locales/useTranslation';
import {SessionGate} from './src/navigation/SessionGate';

startCrashReports();

export function App() {
  return (
    <GestureHandlerRootView style={styles.app}>
      <SafeAreaProvider>
        <TranslationProvider>
          <Lockable>
            <PaperProvider theme={paperTheme}>
              <StatusBar barStyle="dark-content" />
              <ErrorBoundary onError={reportError}>
                <SessionGate />
              </ErrorBoundary>
              <ConfirmHost />
              <ToastHost />
            </PaperProvider>
          </Lockable>
        </TranslationProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  app: {flex: 1, overflow: 'hidden', backgroundColor: colors.page},
});
