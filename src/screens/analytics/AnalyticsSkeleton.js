import { View } from "react-native";
import { Card } from "../../components/Card.js";
import { joinClassNames } from "../../components/joinClassNames.js";
import { Skeleton, SkeletonBlock } from "../../components/Skeleton.js";
import { useLayout } from "../../components/useLayout.js";
import { MIN_WIDTH_FOR_COLUMNS_DP } from "./AnalyticsDashboard.js";
import { METRICS } from "./metrics.js";
import { getTileWidthClassName } from "./MetricTiles.js";

function CardSkeleton({ className }) {
  return (
    <Card className={joinClassNames("min-h-[294px] gap-2", className)}>
      <SkeletonBlock className="h-4 w-36" />
      <SkeletonBlock className="h-3 w-24" />
      <SkeletonBlock className="mt-3 flex-1 rounded-alert" />
    </Card>
  );
}

/** The shape of an AnalyticsDashboard while the figures load. */
export function AnalyticsSkeleton() {
  const { width, hasSidePanel } = useLayout();
  const hasColumns = width >= MIN_WIDTH_FOR_COLUMNS_DP;
  return (
    <Skeleton className="-mb-4">
      <View className="mb-3 flex-row flex-wrap gap-2 sm:gap-3">
        {METRICS.map((metric) => (
          <Card
            key={metric.field}
            className={joinClassNames("h-[72px] grow gap-2", getTileWidthClassName(metric, hasSidePanel))}
          >
            <SkeletonBlock className="h-3 w-16" />
            <SkeletonBlock className="h-5 w-12" />
          </Card>
        ))}
      </View>
      <View className="flex-row gap-3">
        <View className="flex-[2] gap-3">
          <CardSkeleton />
          <CardSkeleton />
        </View>
        {hasColumns && <CardSkeleton className="flex-1" />}
      </View>
    </Skeleton>
  );
}
