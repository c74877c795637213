import { View } from "react-native";
import { Card } from "../../components/Card.js";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton.js";
import { useLayout } from "../../components/useLayout.js";
import { useGridLayout } from "./useGridLayout.js";

const ROW_COUNT = 2;

function ProjectCardSkeleton({ width, thumbnailHeight }) {
  return (
    <Card className="p-0" style={{ width }}>
      <View className="rounded-t-card bg-fill" style={{ height: thumbnailHeight }} />
      <View className="h-[106px] gap-2 p-4">
        <SkeletonBlock className="h-4 w-3/5" />
        <SkeletonBlock className="h-3 w-2/5" />
        <SkeletonBlock className="mt-auto h-3 w-1/2" />
      </View>
    </Card>
  );
}

/** The shape of the search field and the ProjectGrid while the projects load. */
export function ProjectGridSkeleton() {
  const { isMeasured, columnCount, cardWidth, thumbnailHeight, contentStyle, handleLayout } = useGridLayout();
  const { hasSidePanel } = useLayout();
  const cardCount = isMeasured ? columnCount * ROW_COUNT : 0;
  return (
    <Skeleton>
      <View className="flex-row flex-wrap" style={contentStyle} onLayout={handleLayout}>
        {!hasSidePanel && <Card className="-mt-1.5 h-[52px] w-full rounded-button" />}
        {Array.from({ length: cardCount }, (_, index) => (
          <ProjectCardSkeleton key={index} width={cardWidth} thumbnailHeight={thumbnailHeight} />
        ))}
      </View>
    </Skeleton>
  );
}
