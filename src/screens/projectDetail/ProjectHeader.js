import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/IconButton.js";
import { SyncBadge } from "../../components/sync/SyncBadge.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../components/theme.js";
import { useLayout } from "../../components/useLayout.js";

/** The project's job type, sync state and notes, with the way to edit them. */
export function ProjectHeader({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort } = useLayout();
  return (
    <View className="-mt-2 pl-1">
      <View className="flex-row items-center gap-1">
        <Text variant={isShort ? "caption" : "subheading"} className="flex-1 font-bold">
          {t(`common.jobTypes.${project.jobType}`)}
        </Text>
        <SyncBadge project={project} />
        <IconButton
          icon="create-outline"
          label={t("projects.editDetails")}
          color={colors.muted}
          onPress={() => navigation.navigate("ProjectForm", { projectId: project.id })}
        />
      </View>
      {project.notes ? (
        <Text variant="caption" numberOfLines={isShort ? 1 : 3} className="pb-1 text-muted">
          {project.notes}
        </Text>
      ) : null}
    </View>
  );
}
