import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { EmptyState } from "../../components/EmptyState.js";
import { SurveyIllustration } from "../../components/SurveyIllustration.js";
import { useLayout } from "../../components/useLayout.js";
import { useSyncStatus } from "../../state/useSyncStatus.js";

/** Offers `createAction` on a device without projects. The account may still have some until the first sync ends. */
export function NoProjectsState({ createAction }) {
  const { t } = useTranslation();
  const { isShort } = useLayout();
  const isPulling = useSyncStatus((status) => status.pullFraction !== null);
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState
        illustration={
          <View className={isShort ? "h-24 w-36" : "h-52 w-72"}>
            <SurveyIllustration />
          </View>
        }
        title={t(isPulling ? "projects.firstSyncTitle" : "projects.emptyTitle")}
        message={t("projects.emptyHelp")}
        action={createAction}
      />
    </ScrollView>
  );
}
