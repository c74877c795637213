import { useTranslation } from "react-i18next";
import { IconButton } from "../../components/IconButton.js";
import { TextField } from "../../components/TextField.js";
import { colors } from "../../components/theme.js";

/** The input for the text of `filterProjects`, with a button that clears it. */
export function ProjectSearchField({ value, onChangeText, className }) {
  const { t } = useTranslation();
  return (
    <TextField
      label={t("projects.search")}
      isLabelHidden
      placeholder={t("projects.search")}
      icon="search"
      value={value}
      onChangeText={onChangeText}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        value !== "" && (
          <IconButton
            icon="close-circle"
            label={t("projects.clearSearch")}
            color={colors.outline}
            onPress={() => onChangeText("")}
          />
        )
      }
      className={className}
    />
  );
}
