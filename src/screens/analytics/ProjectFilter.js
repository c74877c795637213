import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../components/Dialog.js";
import { Icon } from "../../components/Icon.js";
import { joinClassNames } from "../../components/joinClassNames.js";
import { OptionRow } from "../../components/OptionRow.js";
import { Text } from "../../components/Text.js";
import { colors, shadows } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";
import { useProject, useProjects } from "../../state/projectQueries.js";
import { filterProjects } from "../projects/filterProjects.js";
import { ProjectSearchField } from "../projects/ProjectSearchField.js";

const MIN_PROJECT_COUNT_FOR_SEARCH = 8;
const MAX_OPTION_COUNT = 20;

function ProjectOptions({ projectId, onChange }) {
  const { t } = useTranslation();
  const { data: projects = [] } = useProjects();
  const [searchText, setSearchText] = useState("");
  const matchingProjects = filterProjects(projects, searchText);
  return (
    <>
      {projects.length >= MIN_PROJECT_COUNT_FOR_SEARCH && (
        <ProjectSearchField value={searchText} onChangeText={setSearchText} />
      )}
      <OptionRow
        icon="albums"
        title={t("analytics.allProjects")}
        isSelected={projectId === null}
        onPress={() => onChange(null)}
      />
      {matchingProjects.slice(0, MAX_OPTION_COUNT).map(({ id, name, siteLabel }) => (
        <OptionRow
          key={id}
          icon="location"
          title={name}
          description={siteLabel}
          isSelected={id === projectId}
          onPress={() => onChange(id)}
        />
      ))}
      {matchingProjects.length === 0 && searchText !== "" && (
        <Text variant="caption" className="text-center text-muted">
          {t("projects.noMatchTitle", { query: searchText.trim() })}
        </Text>
      )}
      {matchingProjects.length > MAX_OPTION_COUNT && (
        <Text variant="caption" className="text-center text-muted">
          {t("analytics.searchForMore")}
        </Text>
      )}
    </>
  );
}

/**
 * Shows the project that the figures cover, or all projects when `projectId` is null, and opens a chooser.
 * The screen holds `isOpen`, because a rotation remounts the filter in another position.
 */
export function ProjectFilter({ projectId, onChange, isOpen, onOpenChange, className }) {
  const { t } = useTranslation();
  const { data: project } = useProject(projectId ?? undefined);
  const name = projectId ? (project?.name ?? "") : t("analytics.allProjects");
  const closeDialog = () => onOpenChange(false);

  function selectProject(selectedId) {
    closeDialog();
    onChange(selectedId);
  }

  return (
    <>
      <Touchable
        aria-label={t("analytics.projectFilter", { name })}
        onPress={() => onOpenChange(true)}
        className={joinClassNames("min-h-[54px] flex-row items-center gap-2 rounded-button bg-white px-4", className)}
        style={shadows.card}
      >
        <Icon name={projectId ? "location" : "albums"} size={20} color={colors.primaryText} />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {name}
        </Text>
        <Icon name="chevron-down" size={18} color={colors.muted} />
      </Touchable>
      <Dialog
        visible={isOpen}
        onDismiss={closeDialog}
        title={t("analytics.chooseProject")}
        isWide
        actions={[{ label: t("common.cancel"), variant: "secondary", onPress: closeDialog }]}
      >
        <ProjectOptions projectId={projectId} onChange={selectProject} />
      </Dialog>
    </>
  );
}
