import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";
import { Card } from "../../components/Card.js";
import { Icon } from "../../components/Icon.js";
import { IconButton } from "../../components/IconButton.js";
import { InlineAlert } from "../../components/InlineAlert.js";
import { Text } from "../../components/Text.js";
import { TextField } from "../../components/TextField.js";
import { colors } from "../../components/theme.js";
import { Touchable } from "../../components/Touchable.js";
import { LocationAlert } from "../../map/LocationAlert.js";
import { useOperatorPosition } from "../../map/useOperatorPosition.js";
import { useFormatter } from "../../state/useFormatter.js";
import { MIN_QUERY_LENGTH, useGeocode } from "../../state/useGeocode.js";
import { parseSiteCoordinates } from "./parseSiteCoordinates.js";
import { getSitePoints, MAX_SITE_LABEL_LENGTH } from "./projectFields.js";

const MAX_RESULT_COUNT = 5;

function PlaceResults({ searchText, onSelect }) {
  const { t } = useTranslation();
  const { data: places, isError } = useGeocode(searchText);
  if (isError)
    return <InlineAlert tone="warning" icon="cloud-offline-outline" message={t("projects.form.searchUnavailable")} />;
  if (!places) return <InlineAlert tone="neutral" icon="search-outline" message={t("projects.form.searching")} />;
  if (places.length === 0) return <InlineAlert icon="search-outline" message={t("projects.form.noPlaces")} />;
  return (
    <Card className="px-3 py-1">
      {places.slice(0, MAX_RESULT_COUNT).map((place) => (
        <Touchable
          key={`${place.lat},${place.lon}`}
          aria-label={place.label}
          onPress={() => onSelect(place)}
          className="min-h-12 flex-row items-center gap-3"
        >
          <Icon name="location-outline" size={20} color={colors.primary} />
          <Text className="flex-1">{place.label}</Text>
        </Touchable>
      ))}
    </Card>
  );
}

/**
 * Sets `site` (`siteLabel`, `siteLat`, `siteLon`) from a place search, typed coordinates or the operator's position.
 * `onPin(point)` sets the position alone, and `onReveal(point)` shows it on the map.
 */
export function SiteField({ site, onChange, onPin, onReveal }) {
  const { t } = useTranslation();
  const { formatCoordinates } = useFormatter();
  const operator = useOperatorPosition();
  // The search ends when the pin moves, whatever moved it.
  const [search, setSearch] = useState(null);
  const isSearching = search?.siteLat === site.siteLat && search.text.length >= MIN_QUERY_LENGTH;
  const [sitePoint] = getSitePoints(site);

  function setSite(siteLabel, point) {
    setSearch(null);
    onChange({ siteLabel, siteLat: point?.lat ?? null, siteLon: point?.lon ?? null });
    if (point) onReveal(point);
  }

  function handleChangeText(text) {
    const coordinates = parseSiteCoordinates(text);
    if (coordinates || text.trim() === "") {
      setSite(text, coordinates?.isInRange ? coordinates : null);
    } else {
      setSearch({ text: text.trim(), siteLat: site.siteLat });
      onChange({ siteLabel: text });
    }
  }

  function selectPlace(place) {
    Keyboard.dismiss();
    setSite(place.label, place);
  }

  async function pinOperatorPosition() {
    const point = await operator.locate();
    if (!point) return;
    onPin(point);
    onReveal(point);
  }

  return (
    <View className="gap-2">
      <TextField
        label={t("projects.form.site")}
        placeholder={t("projects.form.sitePlaceholder")}
        icon="search"
        value={site.siteLabel}
        onChangeText={handleChangeText}
        maxLength={MAX_SITE_LABEL_LENGTH}
        autoCorrect={false}
        error={parseSiteCoordinates(site.siteLabel)?.isInRange === false && t("projects.form.invalidCoordinates")}
        hint={
          sitePoint
            ? t("projects.form.sitePinned", { coordinates: formatCoordinates(sitePoint) })
            : t("projects.form.siteHint")
        }
        trailing={
          <IconButton
            icon="locate-outline"
            label={t("projects.form.useMyPosition")}
            color={colors.primary}
            disabled={operator.status === "locating"}
            onPress={pinOperatorPosition}
          />
        }
      />
      {isSearching && <PlaceResults searchText={search.text} onSelect={selectPlace} />}
      <LocationAlert operator={operator} />
    </View>
  );
}
