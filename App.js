import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { BackgroundWork } from './components/BackgroundWork.js';
import { ConfirmSheet } from './components/ConfirmSheet.js';
import { CrashNotice } from './components/CrashNotice.js';
import { BehindSheets } from './components/Sheet.js';
import { ToastHost } from './components/ToastHost.js';
import { ConfirmProvider } from './contexts/ConfirmContext.js';
import { LanguageProvider } from './contexts/LanguageContext.js';
import { ServicesProvider } from './contexts/ServicesContext.js';
import { ViewerProvider } from './contexts/ViewerContext.js';
import { RootNavigator } from './navigation/RootNavigator.js';
import { SessionEndedSheet } from './screens/account/SessionEndedSheet.js';
import { useColors, useScheme } from './theme/index.js';
import { PAPER_THEMES } from './theme/libraryThemes.js';

export default function App({ services }) {
  const { crashReporter, listCache } = services;
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: useColors().canvas }}>
      <SafeAreaProvider>
        <ServicesProvider services={services}>
          <LanguageProvider>
            <ErrorBoundary
              FallbackComponent={CrashNotice}
              onError={crashReporter.capture}
              onReset={listCache.forgetAll}
            >
              <ViewerProvider>
                <PaperProvider theme={PAPER_THEMES[useScheme()]}>
                  <ConfirmProvider Dialog={ConfirmSheet}>
                    <BehindSheets>
                      <RootNavigator />
                    </BehindSheets>
                    <SessionEndedSheet />
                    <BackgroundWork />
                  </ConfirmProvider>
                </PaperProvider>
              </ViewerProvider>
              <ToastHost />
            </ErrorBoundary>
          </LanguageProvider>
        </ServicesProvider>
        <StatusBar />
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
