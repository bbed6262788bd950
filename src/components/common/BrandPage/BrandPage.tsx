import type { ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing } from '../../../styles';
import { AppText } from '../AppText';
import { BrandMark } from '../BrandMark';

interface BrandPageProps {
  children?: ReactNode;
}

/** The all-blue page under the wordmark, for the screens outside the tabs. */
export const BrandPage = ({ children }: BrandPageProps) => (
  <SafeAreaView style={styles.page}>
    <StatusBar barStyle="light-content" />
    <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
      <View style={styles.wordmark}>
        <BrandMark size={56} />
        <AppText role="heading" variant="display" color="inverse">
          Head
          <AppText variant="display" color="accentLight">
            land
          </AppText>
        </AppText>
      </View>
      {children}
    </ScrollView>
  </SafeAreaView>
);

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.primary },
  content: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  wordmark: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
