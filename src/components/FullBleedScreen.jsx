import { useEffect, useRef, useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { contentColumn, radii, sizes, spacing } from "@assets/tokens";
import { IsFullBleedContext } from "@context/IsFullBleedContext";
import { useBreakpoint } from "@hooks/useBreakpoint";
import { useTheme, useThemedStyles } from "@hooks/useTheme";
import FocusedStatusBar from "./FocusedStatusBar";
import FormLayout from "./FormLayout";
import Heading from "./Heading";
import StatusBarGradient from "./StatusBarGradient";

const LANDSCAPE_PANE_WIDTH = "56%";
const PORTRAIT_TABLET_EXTRA_FRACTION = 0.1;

/**
 * A screen whose `cover` extends behind the status bar, with the content on a rounded surface
 * below it. With two panes, or on a phone in landscape, the cover is on the left.
 *
 * `cover` must fill its parent. `coverFraction` is its share of a phone's height. `leading` and
 * `trailing` are buttons that stay at the top corners; `title` joins them once the cover is gone.
 * With two panes the content is centred, unless its height changes and it sets `isTopAligned`.
 */
const FullBleedScreen = ({
  title,
  cover,
  coverFraction = 0.38,
  hasDarkCover = false,
  isTopAligned = false,
  leading,
  trailing,
  footer,
  onRefresh,
  scrollRef,
  children,
}) => {
  const styles = useThemedStyles(createStyles);
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { hasTwoPanes, isLandscapePhone, isPortraitTablet } = useBreakpoint();
  const hasSideCover = hasTwoPanes || isLandscapePhone;
  const extraFraction = isPortraitTablet ? PORTRAIT_TABLET_EXTRA_FRACTION : 0;
  const coverHeight =
    useWindowDimensions().height * (coverFraction + extraFraction);
  const scrollOffsetRef = useRef(0);
  const [isCoverHidden, setIsCoverHidden] = useState(false);

  const hasButtons = Boolean(leading || trailing);
  const topBarHeight =
    insets.top + (hasButtons ? sizes.touchTarget + 2 * spacing.sm : 0);
  const sideInsets = { paddingLeft: insets.left, paddingRight: insets.right };
  const sidePaneWidth = hasTwoPanes ? sizes.dialogWidth : LANDSCAPE_PANE_WIDTH;
  const sidePane = {
    width: sidePaneWidth,
    marginRight: insets.right,
    paddingTop: insets.top,
    paddingHorizontal: hasTwoPanes ? spacing.gutter : 0,
  };
  // Keeps both buttons over the cover, where they hide no content.
  const sideCoverTopBar = { right: insets.right, paddingRight: sidePaneWidth };

  const coverEndOffset = hasSideCover ? Infinity : coverHeight - topBarHeight;
  const handleScroll = ({ nativeEvent }) => {
    scrollOffsetRef.current = nativeEvent.contentOffset.y;
    setIsCoverHidden(scrollOffsetRef.current > coverEndOffset);
  };

  // A rotation moves the cover without a scroll event.
  useEffect(() => {
    setIsCoverHidden(scrollOffsetRef.current > coverEndOffset);
  }, [coverEndOffset]);

  const coverPane = (
    <View
      style={hasSideCover ? styles.fill : { height: coverHeight + radii.xl }}
    >
      <IsFullBleedContext value>{cover}</IsFullBleedContext>
      {!hasDarkCover && insets.top > 0 && <StatusBarGradient />}
    </View>
  );

  return (
    <View style={styles.screen}>
      <FocusedStatusBar
        hasDarkBackground={isCoverHidden ? isDark : hasDarkCover}
      />
      <View
        style={[
          styles.topBar,
          isCoverHidden && styles.opaqueTopBar,
          sideInsets,
          hasSideCover && sideCoverTopBar,
          { height: topBarHeight, paddingTop: insets.top },
        ]}
      >
        <View style={styles.buttons}>{leading}</View>
        {isCoverHidden && (
          <Heading
            aria-hidden
            variant="title3"
            align="center"
            numberOfLines={1}
            style={styles.fill}
          >
            {title}
          </Heading>
        )}
        <View style={styles.buttons}>{trailing}</View>
      </View>
      {hasSideCover && coverPane}
      <View style={hasSideCover ? sidePane : styles.fill}>
        <FormLayout
          ref={scrollRef}
          footer={footer}
          onRefresh={onRefresh}
          scrollEventThrottle={32}
          onScroll={handleScroll}
        >
          {!hasSideCover && coverPane}
          <View
            style={
              hasSideCover
                ? hasTwoPanes && !isTopAligned && styles.centeredSurface
                : [styles.surface, sideInsets]
            }
          >
            <View style={[styles.content, !hasSideCover && styles.growing]}>
              {children}
            </View>
          </View>
        </FormLayout>
      </View>
    </View>
  );
};

export default FullBleedScreen;

const createStyles = ({ colors }) =>
  StyleSheet.create({
    screen: {
      flex: 1,
      flexDirection: "row",
      backgroundColor: colors.background,
    },
    fill: { flex: 1 },
    growing: { flexGrow: 1 },
    topBar: {
      position: "absolute",
      zIndex: 1,
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      left: 0,
      right: 0,
      pointerEvents: "box-none",
    },
    opaqueTopBar: {
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.background,
      pointerEvents: "auto",
    },
    buttons: {
      flexDirection: "row",
      gap: spacing.sm,
      minWidth: sizes.touchTarget,
      marginHorizontal: spacing.gutter,
    },
    surface: {
      flexGrow: 1,
      marginTop: -radii.xl,
      borderTopLeftRadius: radii.xl,
      borderTopRightRadius: radii.xl,
      backgroundColor: colors.background,
    },
    centeredSurface: {
      flexGrow: 1,
      justifyContent: "center",
    },
    content: { ...contentColumn, gap: spacing.lg, paddingTop: spacing.xl },
  });
