import "./global.css";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { I18nextProvider } from "react-i18next";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { ThemeProvider } from "react-native-paper";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { paperTheme } from "./src/components/paperTheme.js";
import { createI18n } from "./src/i18n/createI18n.js";
import { RootNavigator } from "./src/navigation/RootNavigator.js";
import { ServicesContext } from "./src/state/ServicesContext.js";
import { SessionProvider } from "./src/state/SessionContext.js";
import { useSettings } from "./src/state/useSettings.js";

function LanguageProvider({ children }) {
  const { language } = useSettings();
  const [i18n] = useState(() => createI18n(language));
  useEffect(() => {
    i18n.changeLanguage(language);
  }, [i18n, language]);
  return <I18nextProvider i18n={i18n}>{children}</I18nextProvider>;
}

/** The whole app. `services` is everything outside it; `navigationRef` optionally exposes its navigator. */
export function App({ services, navigationRef }) {
  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <SessionProvider>
            <LanguageProvider>
              <ThemeProvider theme={paperTheme}>
                <StatusBar style="dark" />
                <RootNavigator navigationRef={navigationRef} />
              </ThemeProvider>
            </LanguageProvider>
          </SessionProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
