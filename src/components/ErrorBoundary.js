import { useNavigation } from "@react-navigation/native";
import { Component } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ServicesContext } from "../state/ServicesContext.js";
import { Button } from "./Button.js";
import { EmptyState } from "./EmptyState.js";
import { ScreenBackground } from "./ScreenBackground.js";

function CrashNotice({ onReload }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reloadAction = { label: t("common.crashReload"), icon: "refresh", onPress: onReload };
  return (
    <ScreenBackground>
      <EmptyState
        icon="bug-outline"
        tone="error"
        title={t("common.crashTitle")}
        message={t("common.crashHelp")}
        action={reloadAction}
      />
      {navigation.canGoBack() && (
        <View className="items-center pb-4">
          <Button variant="plain" label={t("common.back")} onPress={() => navigation.goBack()} />
        </View>
      )}
    </ScreenBackground>
  );
}

/** Reports a render error in `children` and shows `renderFallback(reload)`, by default a full-screen notice. */
export class ErrorBoundary extends Component {
  static contextType = ServicesContext;
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  componentDidCatch(error) {
    this.context.crashReporter.captureException(error);
  }

  render() {
    if (!this.state.hasError) return this.props.children;
    const reload = () => this.setState({ hasError: false });
    return this.props.renderFallback ? this.props.renderFallback(reload) : <CrashNotice onReload={reload} />;
  }
}
