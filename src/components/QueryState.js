import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { EmptyState } from "./EmptyState.js";
import { LoadErrorState } from "./LoadErrorState.js";
import { LoadingState } from "./LoadingState.js";

/**
 * Renders `children(...data)` once every react-query result in `queries` has data, and otherwise the loading, error
 * or not-found state. A query whose data is null counts as not found. `skeleton` replaces the spinner.
 */
export function QueryState({ queries, skeleton, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const failedQuery = queries.find((query) => query.isError && query.data === undefined);
  if (failedQuery) return <LoadErrorState onRetry={() => failedQuery.refetch()} />;
  if (queries.some((query) => query.data === null)) {
    const projectsAction = { label: t("common.backToProjects"), onPress: () => navigation.popTo("Projects") };
    return (
      <EmptyState
        icon="search-outline"
        title={t("common.notFound")}
        message={t("common.notFoundHelp")}
        action={projectsAction}
      />
    );
  }
  if (queries.some((query) => query.data === undefined)) return skeleton ?? <LoadingState />;
  return children(...queries.map((query) => query.data));
}
