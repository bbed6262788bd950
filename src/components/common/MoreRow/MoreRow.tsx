import { StyleSheet, View } from 'react-native';
import { layout, spacing } from '../../../styles';
import { Button } from '../Button';
import { Notice } from '../Notice';

/** The action that loads a list's next page. */
export interface NextPage {
  run: () => void;
  isPending: boolean;
  error: string | null;
}

interface MoreRowProps {
  label: string;
  nextPage: NextPage;
}

/** Stands at the end of a paged list that has more. */
export const MoreRow = ({ label, nextPage }: MoreRowProps) => (
  <View style={[layout.column, styles.row]}>
    <Notice tone="error" message={nextPage.error} />
    <Button variant="text" label={label} isBusy={nextPage.isPending} onPress={nextPage.run} />
  </View>
);

const styles = StyleSheet.create({
  row: { gap: spacing.xs, paddingTop: spacing.xs },
});
