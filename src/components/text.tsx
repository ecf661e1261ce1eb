import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { tabularFigures, typography, type TextVariant } from '../theme/typography';

/** Text scales to 200 %, but no further than the size at which a word still fits a narrow phone. */
const MAX_FONT_SCALE = 2;
const MAX_SCALED_FONT_SIZE = 44;

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** For numbers that change. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align,
  isTabular = false,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const variantStyle = typography[variant];
  const fittingScale = Math.max(1, MAX_SCALED_FONT_SIZE / variantStyle.fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(MAX_FONT_SCALE, fittingScale)}
      style={[
        variantStyle,
        { color: colors[color], textAlign: align },
        isTabular && tabularFigures,
        style,
      ]}
      {...textProps}
    />
  );
}
