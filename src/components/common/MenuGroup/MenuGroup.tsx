import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles';
import { AppText } from '../AppText';

interface MenuGroupProps {
  title: string;
  children: ReactNode;
}

export const MenuGroup = ({ title, children }: MenuGroupProps) => (
  <View style={styles.group}>
    <AppText role="heading" variant="subheading" color="muted" style={styles.title}>
      {title}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  group: { gap: spacing.xxs },
  title: { marginBottom: spacing.xs },
});
