import { Text, type TextProps } from 'react-native';
import { colors, typography, type ColorName, type TextVariant } from '../../../styles';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

export const AppText = ({
  variant = 'body',
  color = 'ink',
  align,
  style,
  ...textProps
}: AppTextProps) => (
  <Text
    maxFontSizeMultiplier={typography[variant].fontSize >= 20 ? 1.4 : 2}
    style={[typography[variant], { color: colors[color], textAlign: align }, style]}
    {...textProps}
  />
);
