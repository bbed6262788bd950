import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles';
import { AppText } from '../AppText';

interface SectionProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export const Section = ({ title, caption, children }: SectionProps) => (
  <View style={styles.section}>
    <View>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {caption !== undefined && <AppText color="muted">{caption}</AppText>}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
});
