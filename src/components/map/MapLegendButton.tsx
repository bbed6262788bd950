import Info from 'lucide-react-native/icons/info';
import { useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { BASE_MAP_COLORS } from '../../map';
import { colors, layout, radii, spacing } from '../../styles';
import { AppText } from '../common';
import { LEGEND_GROUPS, type LegendGroupName } from './legendEntries';
import { MapButton } from './MapButton';
import { SelectionHeader } from './SelectionHeader';

const SWATCH_SIZE = 36;

const LegendGroup = ({ name }: { name: LegendGroupName }) => (
  <View style={styles.group}>
    <AppText role="heading" variant="label" color="muted">
      {name}
    </AppText>
    {Object.entries(LEGEND_GROUPS[name]).map(([meaning, svg]) => (
      <View key={meaning} style={[layout.row, styles.entry]}>
        <View aria-hidden style={styles.swatch}>
          <SvgXml xml={svg} width={SWATCH_SIZE} height={SWATCH_SIZE} />
        </View>
        <AppText style={layout.fill}>{meaning}</AppText>
      </View>
    ))}
  </View>
);

interface MapLegendButtonProps {
  groups: readonly LegendGroupName[];
}

/** A map button that opens the legend of the symbols in `groups`. */
export const MapLegendButton = ({ groups }: MapLegendButtonProps) => {
  const [isOpen, setIsOpen] = useState(false);
  const closeLegend = () => setIsOpen(false);
  return (
    <>
      <MapButton icon={Info} label="Legend" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Modal
          aria-label="Legend"
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          onRequestClose={closeLegend}
        >
          <View style={styles.scrim}>
            <Pressable
              accessible={false}
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={closeLegend}
            />
            <View style={styles.panel}>
              <SelectionHeader title="Legend" onClose={closeLegend} />
              <ScrollView tabIndex={0}>
                {groups.map(name => (
                  <LegendGroup key={name} name={name} />
                ))}
              </ScrollView>
            </View>
          </View>
        </Modal>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    backgroundColor: colors.scrim,
  },
  panel: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '84%',
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radii.lg,
    backgroundColor: colors.page,
  },
  group: { gap: spacing.xs, paddingBottom: spacing.md },
  entry: { gap: spacing.sm },
  swatch: { borderRadius: radii.md, backgroundColor: BASE_MAP_COLORS.water },
});
