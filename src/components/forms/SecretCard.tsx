import Share2 from 'lucide-react-native/icons/share-2';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../styles';
import { AppText, Button, Card } from '../common';

interface SecretCardProps {
  title: string;
  instructions: string;
  secret: string;
  onShare: (secret: string) => Promise<void>;
}

/** Shows a password or key that the server reveals once. */
export const SecretCard = ({ title, instructions, secret, onShare }: SecretCardProps) => (
  <Card>
    <AppText role="heading" variant="heading">
      {title}
    </AppText>
    <AppText testID="secret" selectable variant="heading" align="center" style={styles.secret}>
      {secret}
    </AppText>
    <AppText color="muted">It is shown only now. {instructions}</AppText>
    <Button
      variant="outline"
      icon={Share2}
      label="Copy or share"
      onPress={() => void onShare(secret)}
    />
  </Card>
);

const styles = StyleSheet.create({
  secret: {
    padding: spacing.md,
    letterSpacing: 1,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
});
