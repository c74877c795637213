import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Button } from "../../../components/Button.js";
import { Dialog } from "../../../components/Dialog.js";
import { Icon } from "../../../components/Icon.js";
import { Text } from "../../../components/Text.js";
import { tones } from "../../../components/theme.js";
import { useFormatter } from "../../../state/useFormatter.js";
import { STANDARD_STYLES } from "../CaptureStandardBadge.js";
import { selectIsEditable } from "../editor/selectors.js";
import { usePlannerState, usePlannerStore } from "../PlannerContext.js";
import { describeCheck, describeFix } from "./describeCheck.js";

function CheckRow({ tone, title, message, fixText, action, testID }) {
  return (
    <View testID={testID} className="gap-2 rounded-card bg-white p-3">
      <View className="flex-row gap-3">
        <Icon name={tones[tone].icon} size={24} color={tones[tone].text} />
        <View className="flex-1">
          <Text variant="label" className="font-bold">
            {title}
          </Text>
          <Text variant="caption" className="text-muted">
            {message}
          </Text>
          {fixText ? (
            <Text variant="caption" className="pt-1 font-bold text-primary-text">
              {fixText}
            </Text>
          ) : null}
        </View>
      </View>
      {action && <Button isCompact variant="tinted" {...action} />}
    </View>
  );
}

/** Lists what passes and fails the capture standard. In edit mode, each failure has a one-tap fix. */
export function CaptureStandardDialog({ project, onDismiss, onOpenDialog }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { dispatch } = usePlannerStore();
  const { status, checks, shutterDenominator } = usePlannerState((state) => state.standard);
  const isStale = usePlannerState((state) => state.isStandardStale);
  const isEditing = usePlannerState((state) => state.isEditing);
  const isEditable = usePlannerState(selectIsEditable);
  const draft = usePlannerState((state) => state.editor.draft);

  // Failures come first, so that a phone shows their fixes without scrolling.
  const sortedChecks = [...checks].sort((left, right) => (right.status === "fail") - (left.status === "fail"));

  function getAction({ code, status: checkStatus, fix }) {
    if (isEditing && fix) {
      const onPress = () => dispatch({ type: "replaceArea", patch: fix });
      return { icon: "color-wand-outline", label: t("planner.standard.fix"), isLoading: isStale, onPress };
    }
    if (code !== "highestGround") return undefined;
    const onPress = () => onOpenDialog("highestGround");
    if (checkStatus === "warn") return { label: t("planner.ground.answer"), onPress };
    return isEditing ? { label: t("planner.ground.change"), variant: "secondary", onPress } : undefined;
  }

  return (
    <Dialog
      visible
      isWide
      onDismiss={onDismiss}
      title={t(`planner.standard.badge.${status}`)}
      message={t("planner.standard.subtitle", { jobType: t(`common.jobTypes.${project.jobType}`) })}
      actions={[{ label: t("common.close"), variant: "secondary", onPress: onDismiss }]}
      {...STANDARD_STYLES[status]}
    >
      <View className="gap-2">
        {sortedChecks.map((check) => (
          <CheckRow
            key={check.code}
            testID={`check-${check.code}`}
            tone={STANDARD_STYLES[check.status].tone}
            title={t(`planner.standard.checkTitle.${check.status}`, {
              title: t(`planner.standard.checks.${check.code}.title`),
            })}
            message={describeCheck(check, t, formatter)}
            fixText={check.fix && !isStale ? describeFix(check.fix, draft, t, formatter) : undefined}
            action={getAction(check)}
          />
        ))}
        <CheckRow
          tone="info"
          title={t("planner.standard.shutterTitle", { denominator: shutterDenominator })}
          message={t("planner.standard.shutter")}
        />
      </View>
      {status === "fail" && !isEditing && isEditable && (
        <Text variant="label" className="text-center">
          {t("planner.standard.editToFix")}
        </Text>
      )}
      <Text variant="caption" className="text-center text-muted">
        {t("planner.standard.credit")}
      </Text>
    </Dialog>
  );
}
