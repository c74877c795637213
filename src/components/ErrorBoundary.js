import { Component } from "react";
import { useTranslation } from "react-i18next";
import { ServicesContext } from "../state/ServicesContext.js";
import { EmptyState } from "./EmptyState.js";
import { FallbackScreen } from "./FallbackScreen.js";

/** Says that the screen crashed, and offers `onReload`. */
export function CrashNotice({ onReload }) {
  const { t } = useTranslation();
  const reloadAction = { label: t("common.crashReload"), icon: "refresh", onPress: onReload };
  return (
    <EmptyState
      icon="bug-outline"
      tone="error"
      title={t("common.crashTitle")}
      message={t("common.crashHelp")}
      action={reloadAction}
    />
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
    return this.props.renderFallback ? (
      this.props.renderFallback(reload)
    ) : (
      <FallbackScreen>
        <CrashNotice onReload={reload} />
      </FallbackScreen>
    );
  }
}
