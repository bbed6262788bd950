import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { colors, radii, shadows, spacing } from '../../styles';
import { useBackButton } from './useBackButton';
import { VesselSummary, type VesselSummaryProps } from './VesselSummary';

interface VesselCardProps extends VesselSummaryProps {
  maxHeight: number;
  onHeightChange: (height: number) => void;
}

const HANDLE_HEIGHT = 16;
const MAX_WIDTH = 520;

// The library's own handle and background are announced as sliders, which they are not here.
const CardHandle = () => (
  <View style={styles.handle}>
    <View style={styles.grip} />
  </View>
);

const CardBackground = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, styles.background]} />
);

/** The bottom sheet of the selected vessel. It is as tall as its content, up to `maxHeight`. */
export const VesselCard = memo(
  ({ maxHeight, onHeightChange, ...summaryProps }: VesselCardProps) => {
    const { onClose } = summaryProps;
    const { width } = useWindowDimensions();
    useBackButton(onClose);
    return (
      <BottomSheet
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        maxDynamicContentSize={maxHeight}
        handleComponent={CardHandle}
        backgroundComponent={CardBackground}
        style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
        onClose={onClose}
      >
        <BottomSheetScrollView>
          <View
            testID="vessel-card"
            style={styles.content}
            onLayout={({ nativeEvent }) =>
              onHeightChange(Math.min(maxHeight, HANDLE_HEIGHT + nativeEvent.layout.height))
            }
          >
            <VesselSummary {...summaryProps} />
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    );
  },
);

const styles = StyleSheet.create({
  background: {
    ...shadows.sheet,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    pointerEvents: 'none',
  },
  handle: {
    height: HANDLE_HEIGHT,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: spacing.xxs,
  },
  grip: { width: 36, height: 4, borderRadius: radii.round, backgroundColor: colors.disabled },
  content: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
