import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../components/Button.js";
import { MapScreen } from "../../components/MapScreen.js";
import { OptionRow } from "../../components/OptionRow.js";
import { QueryScreen } from "../../components/QueryScreen.js";
import { Text } from "../../components/Text.js";
import { TextField } from "../../components/TextField.js";
import { SiteMarker } from "../../map/overlay/markers.js";
import { SiteMap } from "../../map/SiteMap.js";
import { useDiscardGuard } from "../../navigation/useDiscardGuard.js";
import { JOB_TYPES } from "../../planning/presets.js";
import { useProject } from "../../state/projectQueries.js";
import { useFormatter } from "../../state/useFormatter.js";
import { useSaveMutation } from "../../state/useSaveMutation.js";
import { parseSiteCoordinates } from "./parseSiteCoordinates.js";
import { getProjectNameError, getSitePoints, JOB_TYPE_ICONS, MAX_NOTES_LENGTH } from "./projectFields.js";
import { SiteField } from "./SiteField.js";

const NEW_PROJECT = { name: "", jobType: "topographic", siteLabel: "", siteLat: null, siteLon: null, notes: "" };
const NO_LAYERS = [];

function ProjectForm({ navigation, project }) {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatter();
  const mapRef = useRef(null);
  const nameInputRef = useRef(null);
  // A sync may change `project` while the form is open. The save is merged against the version that the user saw.
  const [loadedProject] = useState(project);
  const [changes, setChanges] = useState({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const fields = { ...loadedProject, ...changes };
  const isNew = !loadedProject.id;
  const nameError = getProjectNameError(fields.name, t);
  const hasUnsavedChanges = Object.keys(changes).some((key) => changes[key] !== loadedProject[key]);
  const { discardDialog, allowLeaving } = useDiscardGuard(hasUnsavedChanges);
  const updateFields = (patch) => setChanges((previousChanges) => ({ ...previousChanges, ...patch }));

  const save = useSaveMutation(
    ({ projects }) => {
      const name = fields.name.trim();
      return isNew
        ? projects.create({ ...fields, name })
        : projects.update(loadedProject.id, { ...fields, name }, loadedProject);
    },
    {
      onSuccess() {
        allowLeaving();
        navigation.goBack();
      },
    },
  );

  function submitForm() {
    setHasSubmitted(true);
    if (nameError) nameInputRef.current.focus();
    else save.mutate();
  }

  /** Moves the pin. A label in words is kept; an empty one or typed coordinates follow the pin. */
  function pinSite(point) {
    const hasPlaceName = fields.siteLabel.trim() !== "" && parseSiteCoordinates(fields.siteLabel) === null;
    updateFields({
      siteLat: point.lat,
      siteLon: point.lon,
      siteLabel: hasPlaceName ? fields.siteLabel : formatCoordinates(point),
    });
  }

  return (
    <>
      <MapScreen
        title={t(isNew ? "projects.create" : "projects.editDetails")}
        onBack={navigation.goBack}
        sheetFraction={0.68}
        map={
          <SiteMap ref={mapRef} frame={getSitePoints(loadedProject)} layers={NO_LAYERS} onPress={pinSite}>
            <SiteMarker point={getSitePoints(fields)[0] ?? null} />
          </SiteMap>
        }
        footer={
          <Button
            label={t(isNew ? "projects.form.submitNew" : "common.save")}
            isLoading={save.isPending}
            onPress={submitForm}
          />
        }
      >
        <TextField
          ref={nameInputRef}
          label={t("projects.form.name")}
          placeholder={t("projects.form.namePlaceholder")}
          value={fields.name}
          onChangeText={(name) => updateFields({ name })}
          error={(hasSubmitted || fields.name !== "") && nameError}
          autoFocus={isNew}
        />
        <SiteField
          site={fields}
          onChange={updateFields}
          onPin={pinSite}
          onReveal={(point) => mapRef.current.fitTo([point])}
        />
        <View role="radiogroup" aria-label={t("projects.form.jobType")} className="gap-1.5">
          <Text variant="label">{t("projects.form.jobType")}</Text>
          {JOB_TYPES.map((jobType) => (
            <OptionRow
              key={jobType}
              icon={JOB_TYPE_ICONS[jobType]}
              title={t(`common.jobTypes.${jobType}`)}
              description={t(`projects.form.jobTypeHelp.${jobType}`)}
              isSelected={fields.jobType === jobType}
              onPress={() => updateFields({ jobType })}
            />
          ))}
        </View>
        <TextField
          label={t("projects.form.notes")}
          placeholder={t("projects.form.notesPlaceholder")}
          value={fields.notes}
          onChangeText={(notes) => updateFields({ notes })}
          maxLength={MAX_NOTES_LENGTH}
          multiline
        />
      </MapScreen>
      {discardDialog}
    </>
  );
}

export function ProjectFormScreen({ navigation, route }) {
  const projectId = route.params?.projectId;
  const projectQuery = useProject(projectId);
  if (!projectId) return <ProjectForm navigation={navigation} project={NEW_PROJECT} />;
  return (
    <QueryScreen queries={[projectQuery]}>
      {(project) => <ProjectForm navigation={navigation} project={project} />}
    </QueryScreen>
  );
}
