import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {ConfirmHost} from './src/components/dialog/ConfirmHost';
import {ErrorBoundary} from './src/components/ErrorBoundary';
import {paperTheme} from './src/components/libraryThemes';
import {reportError} from './src/components/reportError';
import {colors, COLUMN_WIDTH} from './src/components/theme';
import {ToastHost} from './src/components/toast/ToastHost';
import {startCrashReports} from './src/device/crashReports';
import {TranslationProvider} from './src/locales/useTranslation';
import {SessionGate} from './src/navigation/SessionGate';
import {SessionProvider} from './src/startup/SessionProvider';

startCrashReports();

export function App() {
  return (
    <GestureHandlerRootView style={styles.desk}>
      <SafeAreaProvider style={styles.column}>
        <TranslationProvider>
          <PaperProvider theme={paperTheme}>
            <StatusBar barStyle="dark-content" />
            <ErrorBoundary onError={reportError}>
              <SessionProvider>
                <SessionGate />
              </SessionProvider>
            </ErrorBoundary>
            <ConfirmHost />
            <ToastHost />
          </PaperProvider>
        </TranslationProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  desk: {flex: 1, backgroundColor: colors.desk},
  column: {
    backgroundColor: colors.page,
    flex: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    overflow: 'hidden',
  },
});
