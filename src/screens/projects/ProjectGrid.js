import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { useScreenPadding } from "../../components/TabScreen.js";
import { useSoftDelete } from "../../components/useSoftDelete.js";
import { ProjectCard } from "./ProjectCard.js";
import { RenameProjectDialog } from "./RenameProjectDialog.js";

const MIN_CARD_WIDTH = 290;
const CARD_GAP = 18;

/** The project cards in as many columns as fit. */
export function ProjectGrid({ projects }) {
  const { t } = useTranslation();
  const padding = useScreenPadding();
  const [width, setWidth] = useState(0);
  const [renamedProject, setRenamedProject] = useState(null);
  const { deleteDialog, requestDelete } = useSoftDelete("projects", t("projects.deleteMessage"));

  const rowWidth = width - 2 * padding + CARD_GAP;
  const columnCount = Math.max(1, Math.floor(rowWidth / (MIN_CARD_WIDTH + CARD_GAP)));
  const cardWidth = Math.floor(rowWidth / columnCount - CARD_GAP);

  // A screen that is hidden under another one reports a width of 0.
  const handleLayout = ({ nativeEvent }) => nativeEvent.layout.width > 0 && setWidth(nativeEvent.layout.width);

  return (
    <View className="flex-1" onLayout={handleLayout}>
      {width > 0 && (
        <FlatList
          // FlatList cannot change its column count while mounted.
          key={columnCount}
          data={projects}
          numColumns={columnCount}
          initialNumToRender={3}
          maxToRenderPerBatch={2}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          columnWrapperStyle={columnCount > 1 ? { gap: CARD_GAP } : undefined}
          contentContainerStyle={{ gap: CARD_GAP, paddingHorizontal: padding, paddingTop: 6, paddingBottom: padding }}
          renderItem={({ item }) => (
            <ProjectCard project={item} width={cardWidth} onRename={setRenamedProject} onDelete={requestDelete} />
          )}
        />
      )}
      {renamedProject && <RenameProjectDialog project={renamedProject} onDismiss={() => setRenamedProject(null)} />}
      {deleteDialog}
    </View>
  );
}
