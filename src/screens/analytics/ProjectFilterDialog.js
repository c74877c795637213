import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Dialog } from "../../components/Dialog.js";
import { OptionRow } from "../../components/OptionRow.js";
import { Text } from "../../components/Text.js";
import { useProjects } from "../../state/projectQueries.js";
import { filterProjects } from "../projects/filterProjects.js";
import { ProjectSearchField } from "../projects/ProjectSearchField.js";

const MIN_PROJECT_COUNT_FOR_SEARCH = 8;
const MAX_OPTION_COUNT = 20;

/** Chooses the project that the figures cover. `onSelect` receives its id, or null for all projects. */
export function ProjectFilterDialog({ projectId, onSelect, onDismiss }) {
  const { t } = useTranslation();
  const { data: projects = [] } = useProjects();
  const [searchText, setSearchText] = useState("");
  const matchingProjects = filterProjects(projects, searchText);
  return (
    <Dialog
      visible
      onDismiss={onDismiss}
      title={t("analytics.chooseProject")}
      isWide
      actions={[{ label: t("common.cancel"), variant: "secondary", onPress: onDismiss }]}
    >
      {projects.length >= MIN_PROJECT_COUNT_FOR_SEARCH && (
        <ProjectSearchField value={searchText} onChangeText={setSearchText} />
      )}
      <OptionRow
        icon="albums"
        title={t("analytics.allProjects")}
        isSelected={projectId === null}
        onPress={() => onSelect(null)}
      />
      {matchingProjects.slice(0, MAX_OPTION_COUNT).map(({ id, name, siteLabel }) => (
        <OptionRow
          key={id}
          icon="location"
          title={name}
          description={siteLabel}
          isSelected={id === projectId}
          onPress={() => onSelect(id)}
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
    </Dialog>
  );
}
