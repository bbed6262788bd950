import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View, type StyleProp, type ViewStyle } from 'react-native';
import { colors, layout, radii, sizes, spacing, typography } from '../../../styles';
import { IconButton } from '../IconButton';

interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  label?: string;
  placeholder?: string;
  onSubmit?: () => void;
  style?: StyleProp<ViewStyle>;
}

export const SearchField = ({
  value,
  onChange,
  label = 'Search vessels',
  placeholder = 'Name, IMO or MMSI',
  onSubmit,
  style,
}: SearchFieldProps) => (
  <View style={[layout.row, styles.field, style]}>
    <Search size={sizes.smallIcon} color={colors.muted} />
    <TextInput
      role="searchbox"
      aria-label={label}
      value={value}
      onChangeText={onChange}
      onSubmitEditing={onSubmit}
      placeholder={placeholder}
      placeholderTextColor={colors.muted}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={styles.input}
    />
    {value !== '' && <IconButton icon={X} label="Clear search" onPress={() => onChange('')} />}
  </View>
);

const styles = StyleSheet.create({
  field: { paddingLeft: spacing.md, borderRadius: radii.lg, backgroundColor: colors.page },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.disc,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
