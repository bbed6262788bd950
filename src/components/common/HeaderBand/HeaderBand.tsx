import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, layout, spacing } from '../../../styles';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ScreenStatusBar } from '../ScreenStatusBar';

interface HeaderBandProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** A control opposite the title. */
  action?: ReactNode;
  children?: ReactNode;
}

export const HeaderBand = ({ title, subtitle, onBack, action, children }: HeaderBandProps) => {
  const { top } = useSafeAreaInsets();
  const padding = onBack ? spacing.sm : spacing.md;
  return (
    <View style={[styles.band, { paddingTop: top + padding, paddingBottom: padding }]}>
      <ScreenStatusBar barStyle="light-content" />
      <View style={[layout.column, styles.content]}>
        <View style={layout.row}>
          {onBack && (
            <View style={styles.back}>
              <IconButton icon={ArrowLeft} label="Back" color="inverse" onPress={onBack} />
            </View>
          )}
          <View style={layout.fill}>
            <AppText
              role="heading"
              variant={onBack ? 'subtitle' : 'title'}
              color="inverse"
              numberOfLines={2}
            >
              {title}
            </AppText>
            {subtitle !== undefined && (
              <AppText color="inverseMuted" numberOfLines={2}>
                {subtitle}
              </AppText>
            )}
          </View>
          {action}
        </View>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  band: { backgroundColor: colors.primary },
  content: { gap: spacing.sm },
  back: { marginLeft: -spacing.sm, marginRight: -spacing.xxs },
});
