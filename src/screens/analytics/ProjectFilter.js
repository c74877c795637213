import { useTranslation } from "react-i18next";
import { Icon } from "../../components/Icon.js";
import { joinClassNames } from "../../components/joinClassNames.js";
import { Text } from "../../components/Text.js";
import { colors, shadows } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";
import { useProject } from "../../state/projectQueries.js";

/**
 * Shows the project that the figures cover, or all projects when `projectId` is null.
 * `isCompact` drops the icon and wraps the name, for a narrow filter.
 * The screen holds the ProjectFilterDialog, because a rotation remounts the filter in another position.
 */
export function ProjectFilter({ projectId, isCompact, onPress, className }) {
  const { t } = useTranslation();
  const { data: project } = useProject(projectId ?? undefined);
  const name = projectId ? (project?.name ?? "") : t("analytics.allProjects");
  return (
    <Touchable
      aria-label={t("analytics.projectFilter", { name })}
      onPress={onPress}
      className={joinClassNames("min-h-[54px] flex-row items-center gap-2 rounded-button bg-white px-4", className)}
      style={shadows.card}
    >
      {!isCompact && <Icon name={projectId ? "location" : "albums"} size={20} color={colors.primaryText} />}
      <Text variant="label" numberOfLines={isCompact ? 2 : 1} className="flex-1">
        {name}
      </Text>
      <Icon name="chevron-down" size={18} color={colors.muted} />
    </Touchable>
  );
}
