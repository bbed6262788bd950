import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, radii, sizes, spacing, typography } from '../../styles';
import { AppText, IconButton } from '../common';

interface TextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string | null>;
  label: string;
  hint?: string;
  isPassword?: boolean;
  /** Set on a blue or dark ground. */
  isInverse?: boolean;
}

/** A form's text input, with its label above and its error below. */
export const TextField = <Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  isPassword = false,
  isInverse = false,
  ...inputProps
}: TextFieldProps<Values, Output>) => {
  const { field, fieldState } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const error = fieldState.error?.message;

  return (
    <View style={styles.field}>
      <AppText variant="label" color={isInverse ? 'inverse' : 'ink'}>
        {label}
      </AppText>
      <View
        style={[styles.box, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        <TextInput
          ref={field.ref}
          aria-label={label}
          value={field.value ?? ''}
          onChangeText={field.onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            field.onBlur();
          }}
          secureTextEntry={isPassword && !isRevealed}
          autoCapitalize={isPassword ? 'none' : 'sentences'}
          autoCorrect={inputProps.multiline === true}
          placeholderTextColor={colors.muted}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {isPassword && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={isRevealed ? 'Hide what you typed' : 'Show what you typed'}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
      </View>
      {error !== undefined && (
        <AppText role="alert" variant="label" color={isInverse ? 'errorInverse' : 'error'}>
          {error}
        </AppText>
      )}
      {error === undefined && hint !== undefined && (
        <AppText variant="caption" color={isInverse ? 'inverseMuted' : 'muted'}>
          {hint}
        </AppText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.xxs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.primary, boxShadow: `0 0 0 2px ${colors.primaryLight}` },
  invalid: { borderColor: colors.error, boxShadow: `0 0 0 2px ${colors.errorTint}` },
  input: {
    ...typography.input,
    flex: 1,
    minWidth: 0,
    minHeight: sizes.disc,
    padding: spacing.sm,
    color: colors.ink,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, maxHeight: 160, textAlignVertical: 'top' },
});
