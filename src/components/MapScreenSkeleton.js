import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Card } from "./Card.js";
import { MapScreen } from "./MapScreen.js";
import { Skeleton, SkeletonBlock } from "./Skeleton.js";

const CARD_COUNT = 3;

/** The shape of a MapScreen whose data is loading. Its back button works. */
export function MapScreenSkeleton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MapScreen title={t("common.loading")} onBack={() => navigation.goBack()}>
      <Skeleton>
        <View className="gap-3">
          {Array.from({ length: CARD_COUNT }, (_, index) => (
            <Card key={index} className="gap-3">
              <SkeletonBlock className="h-4 w-3/5" />
              <SkeletonBlock className="h-3 w-4/5" />
              <SkeletonBlock className="h-3 w-2/5" />
            </Card>
          ))}
        </View>
      </Skeleton>
    </MapScreen>
  );
}
