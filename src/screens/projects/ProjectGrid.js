import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, View } from "react-native";
import { SyncBadgeDialog } from "../../components/sync/SyncBadge.js";
import { useSoftDelete } from "../../components/useSoftDelete.js";
import { ProjectCard } from "./ProjectCard.js";
import { RenameProjectDialog } from "./RenameProjectDialog.js";
import { CARD_GAP_DP, useGridLayout } from "./useGridLayout.js";
import { useGridScrollPosition } from "./useGridScrollPosition.js";

/** The project cards in as many columns as fit. It holds the cards' dialogs, because a rotation remounts the cards. */
export function ProjectGrid({ projects }) {
  const { t } = useTranslation();
  const { isMeasured, columnCount, cardWidth, cardHeight, thumbnailHeight, contentStyle, handleLayout } =
    useGridLayout();
  const rowHeight = cardHeight + CARD_GAP_DP;
  const scrollPositionProps = useGridScrollPosition(columnCount, rowHeight);
  const [renamedProject, setRenamedProject] = useState(null);
  const [syncDetailsId, setSyncDetailsId] = useState(null);
  const syncDetailsProject = projects.find((project) => project.id === syncDetailsId);
  const { deleteDialog, requestDelete } = useSoftDelete("projects", t("projects.deleteMessage"));

  return (
    <View className="flex-1" onLayout={handleLayout}>
      {isMeasured && (
        <FlatList
          // FlatList cannot change its column count while mounted.
          key={columnCount}
          {...scrollPositionProps}
          data={projects}
          getItemLayout={(_, index) => ({ index, length: cardHeight, offset: index * rowHeight })}
          numColumns={columnCount}
          initialNumToRender={3}
          maxToRenderPerBatch={2}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          columnWrapperStyle={columnCount > 1 ? { gap: CARD_GAP_DP } : undefined}
          contentContainerStyle={contentStyle}
          renderItem={({ item }) => (
            <ProjectCard
              project={item}
              width={cardWidth}
              minHeight={cardHeight}
              thumbnailHeight={thumbnailHeight}
              onRename={setRenamedProject}
              onDelete={requestDelete}
              onOpenSyncDetails={setSyncDetailsId}
            />
          )}
        />
      )}
      {renamedProject && <RenameProjectDialog project={renamedProject} onDismiss={() => setRenamedProject(null)} />}
      {syncDetailsProject && <SyncBadgeDialog row={syncDetailsProject} onDismiss={() => setSyncDetailsId(null)} />}
      {deleteDialog}
    </View>
  );
}
