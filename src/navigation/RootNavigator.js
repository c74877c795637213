import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { Portal } from "react-native-paper";
import { useReducedMotion } from "react-native-reanimated";
import { ErrorBoundary } from "../components/ErrorBoundary.js";
import { LoadErrorState } from "../components/LoadErrorState.js";
import { LoadingState } from "../components/LoadingState.js";
import { ScreenBackground } from "../components/ScreenBackground.js";
import { SnackbarProvider } from "../components/Snackbar.js";
import { colors } from "../components/theme.js";
import { SignInScreen } from "../screens/signIn/SignInScreen.js";
import { FlightProvider } from "../state/FlightContext.js";
import { useSession } from "../state/SessionContext.js";
import { FlightRecovery } from "./FlightRecovery.js";
import { ACCOUNT_SCREENS } from "./screens.js";
import { UnmountedBelowFlight } from "./UnmountedBelowFlight.js";

const Stack = createNativeStackNavigator();
const NAVIGATION_THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.canvas } };
const DOCUMENT_TITLE = { enabled: false };

function renderScreenLayout({ children }) {
  return <ErrorBoundary>{children}</ErrorBoundary>;
}

function renderAccountScreenLayout(props) {
  return <UnmountedBelowFlight>{renderScreenLayout(props)}</UnmountedBelowFlight>;
}

function ScreenStack({ screens, screenLayout = renderScreenLayout, navigationRef, children }) {
  const animation = useReducedMotion() ? "none" : "default";
  return (
    <NavigationContainer ref={navigationRef} theme={NAVIGATION_THEME} documentTitle={DOCUMENT_TITLE}>
      <SnackbarProvider>
        <Portal.Host>
          <Stack.Navigator screenOptions={{ headerShown: false, animation }} screenLayout={screenLayout}>
            {screens.map((screen) => (
              <Stack.Screen key={screen.name} {...screen} />
            ))}
          </Stack.Navigator>
        </Portal.Host>
      </SnackbarProvider>
      {children}
    </NavigationContainer>
  );
}

/** Shows the screens that belong to the session's status. */
export function RootNavigator({ navigationRef }) {
  const { status, user, retry } = useSession();

  if (status === "signedIn") {
    return (
      <FlightProvider key={user.id}>
        <ScreenStack screens={ACCOUNT_SCREENS} screenLayout={renderAccountScreenLayout} navigationRef={navigationRef}>
          <FlightRecovery />
        </ScreenStack>
      </FlightProvider>
    );
  }
  if (status === "signedOut") {
    return <ScreenStack screens={[{ name: "SignIn", component: SignInScreen }]} navigationRef={navigationRef} />;
  }
  return (
    <ScreenBackground>{status === "failed" ? <LoadErrorState onRetry={retry} /> : <LoadingState />}</ScreenBackground>
  );
}
