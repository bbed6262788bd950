import { ChatBodySchema, countCodePoints, LIMITS, sanitizeText } from '@headland/contract';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { StyleSheet, TextInput, View } from 'react-native';
import * as v from 'valibot';
import { colors, layout, radii, sizes, spacing, typography } from '../../styles';
import { AppText, FooterBar, IconButton, Notice } from '../common';

interface ComposerProps {
  draft: string;
  /** Why sending is disabled, or null. */
  blockReason: string | null;
  onChange: (draft: string) => void;
  onSend: () => void;
}

export const Composer = ({ draft, blockReason, onChange, onSend }: ComposerProps) => {
  const length = countCodePoints(sanitizeText(draft));
  const excess = length - LIMITS.chatBodyLength;
  const canSend = blockReason === null && v.is(ChatBodySchema, draft);

  return (
    <FooterBar>
      <Notice tone="warning" message={blockReason} />
      <View style={styles.row}>
        <View style={[layout.fill, styles.field]}>
          {/* It stays editable, so that a short disconnection does not close the keyboard. */}
          <TextInput
            aria-label="Message"
            placeholder="Message to the ship"
            placeholderTextColor={colors.muted}
            multiline
            value={draft}
            onChangeText={onChange}
            style={styles.input}
          />
          <AppText variant="caption" color={excess > 0 ? 'error' : 'muted'} align="right">
            {excess > 0 && `Too long by ${excess} · `}
            {length}/{LIMITS.chatBodyLength}
          </AppText>
        </View>
        <IconButton
          icon={SendHorizontal}
          label="Send"
          color={canSend ? 'inverse' : 'muted'}
          fill={canSend ? 'primary' : 'border'}
          isDisabled={!canSend}
          onPress={onSend}
        />
      </View>
    </FooterBar>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.xs },
  field: { gap: spacing.xxs },
  input: {
    ...typography.input,
    minHeight: sizes.touchTarget,
    maxHeight: 112,
    paddingTop: spacing.sm,
    paddingBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
    color: colors.ink,
  },
});
