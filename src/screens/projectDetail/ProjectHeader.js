import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { IconButton } from "../../components/IconButton.js";
import { SyncBadge } from "../../components/sync/SyncBadge.js";
import { Text } from "../../components/Text.js";
import { colors } from "../../components/theme.js";
import { useLayout } from "../../components/useLayout.js";

export function ProjectNotes({ project }) {
  if (!project.notes) return null;
  return (
    <Text variant="caption" numberOfLines={3} className="mb-1 text-muted">
      {project.notes}
    </Text>
  );
}

/**
 * The project's job type, sync state and notes, with the way to edit them. On a phone in landscape the notes follow
 * the missions instead, so that the first mission's action needs no scroll.
 */
export function ProjectHeader({ project }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isShort } = useLayout();
  return (
    <View className={isShort ? "-my-2 pl-1" : "-mt-2 pl-1"}>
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
      {!isShort && <ProjectNotes project={project} />}
    </View>
  );
}
