import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ActionMenu } from "../../components/ActionMenu.js";
import { Card } from "../../components/Card.js";
import { StatusBadge } from "../../components/StatusBadge.js";
import { SyncBadge } from "../../components/sync/SyncBadge.js";
import { Text } from "../../components/Text.js";
import { Touchable } from "../../components/Touchable.js";
import { useFormatter } from "../../state/useFormatter.js";
import { ProjectThumbnail } from "./ProjectThumbnail.js";

export const ProjectCard = memo(function ProjectCard({
  project,
  width,
  minHeight,
  thumbnailHeight,
  onRename,
  onDelete,
  onOpenSyncDetails,
}) {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const navigation = useNavigation();
  const params = { projectId: project.id };
  const flownText = project.lastFlownAt
    ? t("projects.flown", { day: formatDay(project.lastFlownAt) })
    : t("projects.notFlown");

  return (
    <Card testID="project-card" className="p-0" style={{ width, minHeight }}>
      <Touchable
        aria-label={project.name}
        onPress={() => navigation.navigate("ProjectDetail", params)}
        className="overflow-hidden rounded-t-card"
      >
        <View style={{ height: thumbnailHeight }}>
          <ProjectThumbnail project={project} />
        </View>
        <View className="absolute inset-x-3 top-3 flex-row items-start justify-between gap-2">
          <View className="shrink rounded-full bg-overlay px-3 py-1">
            <Text variant="caption" numberOfLines={1} className="font-bold text-white">
              {t(`common.jobTypes.${project.jobType}`)}
            </Text>
          </View>
          {project.pausedMissionCount > 0 && <StatusBadge tone="warning" icon="pause" label={t("projects.toResume")} />}
        </View>
        <View className="pl-4 pr-14 pt-3">
          <Text variant="subheading" numberOfLines={1} className="text-[18px] leading-6">
            {project.name}
          </Text>
          <Text variant="caption" numberOfLines={1} className="text-muted">
            {project.siteLabel || t("projects.noSite")}
          </Text>
        </View>
      </Touchable>
      <View className="absolute right-1" style={{ top: thumbnailHeight }}>
        <ActionMenu
          label={t("projects.actions", { name: project.name })}
          items={[
            { icon: "text-outline", label: t("projects.rename"), onPress: () => onRename(project) },
            {
              icon: "create-outline",
              label: t("projects.editDetails"),
              onPress: () => navigation.navigate("ProjectForm", params),
            },
            { icon: "trash-outline", label: t("common.delete"), isDestructive: true, onPress: () => onDelete(project) },
          ]}
        />
      </View>
      <View className="min-h-[52px] grow flex-row items-center justify-between gap-2 px-4 pb-1">
        <View className="flex-1 flex-row flex-wrap">
          <Text
            variant="caption"
            className="text-muted"
          >{`${t("projects.missionCount", { count: project.missionCount })} · `}</Text>
          <Text variant="caption" className="text-muted">
            {flownText}
          </Text>
        </View>
        <SyncBadge project={project} onPress={() => onOpenSyncDetails(project.id)} />
      </View>
    </Card>
  );
});
