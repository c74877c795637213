import { useMemo, useState } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FrostedPanel } from "./FrostedPanel.js";
import { IconButton } from "./IconButton.js";
import { MapCornerContext, MapInsetsContext } from "./MapInsetsContext.js";
import { MapPanel, SHEET_HANDLE_HEIGHT } from "./MapPanel.js";
import { MapTitle } from "./MapTitle.js";
import { useLayout } from "./useLayout.js";
import { useScrollDivider } from "./useScrollDivider.js";

const TOOLBAR_WIDTH = 50;
const CAPTIONED_TOOLBAR_WIDTH = 74;
/** The corner lies above the row of the scale bar. */
const CORNER_OFFSET = 36;
const TOP_BAR_HEIGHT = 50;
/** From the top bar to the lower edge of a badge below it. */
const BADGE_ROW_HEIGHT = 48;

function useMeasuredHeight(initialHeight = 0) {
  const [height, setHeight] = useState(initialHeight);
  return [height, (event) => setHeight(Math.round(event.nativeEvent.layout.height))];
}

/**
 * The layout of every map screen: `map` fills the window and the rest floats over it.
 * The panel, at the side or as a bottom sheet, has a pinned `header`, scrolling `children` and a pinned `footer`.
 * A virtualised `list` replaces `children`.
 * Over the visible map are the title (or `topBar`), `badge`, `notice`, `tools` and `legend`.
 * A tool is the props of an IconButton, or of its own `Button` component.
 * `corner` lies at the bottom left, and the map frames its content clear of it.
 * `overlay` covers everything except the footer. `sheetFraction` is the sheet's default share of the height.
 */
export function MapScreen({
  title,
  subtitle,
  onBack,
  topBar,
  badge,
  notice,
  tools = [],
  legend,
  corner,
  map,
  header,
  footer,
  overlay,
  sheetFraction = 0.5,
  list,
  children,
}) {
  const { width, height: windowHeight, hasSidePanel, isShort, isNarrow, isPhone } = useLayout();
  const safeArea = useSafeAreaInsets();
  const [height, handleContainerLayout] = useMeasuredHeight(windowHeight);
  const [headerHeight, handleHeaderLayout] = useMeasuredHeight();
  const [footerHeight, handleFooterLayout] = useMeasuredHeight();
  const [legendHeight, handleLegendLayout] = useMeasuredHeight();
  const [cornerLayout, setCornerLayout] = useState(null);
  const [snapIndex, setSnapIndex] = useState(1);
  const dividerProps = useScrollDivider();

  const gap = isPhone ? 12 : 16;
  const panelWidth = isShort ? 340 : Math.min(420, Math.max(384, width * 0.3));
  const expandedHeight = height - safeArea.top - TOP_BAR_HEIGHT - 2 * gap;
  const collapsedHeight = Math.min(expandedHeight, SHEET_HANDLE_HEIGHT + headerHeight + footerHeight);
  const defaultHeight = Math.min(expandedHeight, Math.max(collapsedHeight, height * sheetFraction));
  const snapHeights = [collapsedHeight, defaultHeight, expandedHeight];

  const shownTools = tools.filter(Boolean);
  const top = safeArea.top + gap;
  const left = safeArea.left + gap;
  const right = safeArea.right + gap + (hasSidePanel ? panelWidth + gap : 0);
  // An expanded sheet hides the map, so the map keeps the framing of the default height.
  const bottom = gap + (hasSidePanel ? safeArea.bottom : snapHeights[Math.min(snapIndex, 1)]);
  const toolbarWidth = shownTools.some((tool) => tool.caption) ? CAPTIONED_TOOLBAR_WIDTH : TOOLBAR_WIDTH;
  const leftInset = left + (shownTools.length > 0 ? toolbarWidth : 0);
  const topInset = top + TOP_BAR_HEIGHT + (isNarrow && badge ? BADGE_ROW_HEIGHT : 0);
  const bottomInset = bottom + (legend ? legendHeight : 0);
  const mapInsets = useMemo(
    () => ({ top: topInset, right, bottom: bottomInset, left: leftInset }),
    [topInset, right, bottomInset, leftInset],
  );
  const hiddenCorner = useMemo(
    () => cornerLayout && { width: left + cornerLayout.width - leftInset, height: CORNER_OFFSET + cornerLayout.height },
    [cornerLayout, left, leftInset],
  );

  // On a phone in landscape, a pinned header and footer would leave room for two rows.
  const isHeaderPinned = !isShort || Boolean(list);
  const panelContent = (
    <>
      <View onLayout={handleHeaderLayout} className={isHeaderPinned && header ? "gap-3 px-4 pb-3" : undefined}>
        {isHeaderPinned && header}
      </View>
      {list ?? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          className="flex-1"
          contentContainerClassName="grow gap-3 px-4 pb-3"
          {...dividerProps}
        >
          {!isHeaderPinned && header}
          {children}
        </ScrollView>
      )}
      <View
        onLayout={handleFooterLayout}
        className={footer ? "gap-2 px-4 pt-2" : undefined}
        style={{ paddingBottom: hasSidePanel ? gap : Math.max(gap, safeArea.bottom) }}
      >
        {footer}
      </View>
    </>
  );

  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-map-blank">
      <View onLayout={handleContainerLayout} className="flex-1 overflow-hidden">
        <MapInsetsContext value={mapInsets}>
          <MapCornerContext value={hiddenCorner}>
            <View className="absolute inset-0">{map}</View>
          </MapCornerContext>
        </MapInsetsContext>
        {/* The status bar's dark icons cannot be read on imagery. */}
        <View pointerEvents="none" className="absolute inset-x-0 top-0 bg-panel" style={{ height: safeArea.top }} />

        <View pointerEvents="box-none" className="absolute gap-2" style={{ top, right, bottom, left }}>
          <View pointerEvents="box-none" className="flex-row items-center justify-between gap-2">
            {topBar ?? <MapTitle title={title} subtitle={subtitle} onBack={onBack} />}
            {!isNarrow && badge && <View className="max-w-[55%]">{badge}</View>}
          </View>
          <View pointerEvents="box-none" className="flex-1 flex-row items-start gap-2">
            {shownTools.length > 0 && (
              <FrostedPanel className="max-h-full rounded-2xl">
                <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
                  {shownTools.map(({ Button = IconButton, ...tool }) => (
                    <Button key={tool.label} {...tool} />
                  ))}
                </ScrollView>
              </FrostedPanel>
            )}
            <View pointerEvents="box-none" className="flex-1 items-center gap-1">
              {isNarrow && badge && <View className="max-w-full self-end">{badge}</View>}
              {notice && (
                <View pointerEvents="box-none" className="max-w-full gap-2">
                  {notice}
                </View>
              )}
            </View>
          </View>
          {corner && (
            <View
              onLayout={(event) => setCornerLayout(event.nativeEvent.layout)}
              className="absolute left-0"
              style={{ bottom: CORNER_OFFSET }}
            >
              {corner}
            </View>
          )}
          {legend && (
            <View pointerEvents="box-none" onLayout={handleLegendLayout} className="items-start gap-2">
              {legend}
            </View>
          )}
        </View>

        <View
          className="absolute"
          style={
            hasSidePanel
              ? { top, bottom, right: safeArea.right + gap, width: panelWidth }
              : { bottom: 0, left: 0, right: 0 }
          }
        >
          <MapPanel
            isSheet={!hasSidePanel}
            snapHeights={snapHeights}
            snapIndex={snapIndex}
            onSnapIndexChange={setSnapIndex}
          >
            {panelContent}
          </MapPanel>
        </View>

        {overlay && (
          <View
            className="absolute left-0 top-0 justify-center gap-2 bg-scrim"
            style={{
              right: hasSidePanel ? right - gap / 2 : 0,
              bottom: hasSidePanel ? 0 : footerHeight,
              padding: gap,
              paddingTop: top,
              paddingLeft: left,
            }}
          >
            {overlay}
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
