import BellRing from 'lucide-react-native/icons/bell-ring';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Ship from 'lucide-react-native/icons/ship';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/common';
import { colors, layout, radii, sizes, spacing } from '../../styles';

const HIGHLIGHTS = [
  { icon: Ship, text: 'See where each ship is, live' },
  { icon: BellRing, text: 'Answer its alerts, day or night' },
  { icon: MessageSquare, text: 'Talk to the bridge in an emergency' },
];

/** In a shorter window the summary would push the form out of view. */
const MIN_WINDOW_HEIGHT = 740;

export const ProductSummary = () => {
  const { height, fontScale } = useWindowDimensions();
  if (height < MIN_WINDOW_HEIGHT * fontScale) {
    return null;
  }
  return (
    <View style={styles.summary}>
      <AppText variant="title" color="inverse" align="center" style={styles.heading}>
        Keep watch from shore
      </AppText>
      {HIGHLIGHTS.map(({ icon: Icon, text }) => (
        <View key={text} style={styles.highlight}>
          <View style={styles.disc}>
            <Icon size={sizes.smallIcon} color={colors.ink} />
          </View>
          <AppText variant="bodyLarge" color="inverse" style={layout.fill}>
            {text}
          </AppText>
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  summary: { gap: spacing.sm },
  heading: { marginBottom: spacing.xs },
  highlight: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.secondaryLight,
  },
});
