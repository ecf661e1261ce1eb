import { useState, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { typography } from '../theme/typography';
import { InlineMessage } from './inline-message';
import { useControlColor } from './surface';
import { Text } from './text';
import { useIsLargeText } from './use-is-large-text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  value: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  /** Shows "length/limit". Unlike `maxLength`, it does not truncate typed or pasted text. */
  counterLimit?: number;
  /** `title` is a card with large text, `code` a monospace pill. */
  variant?: 'regular' | 'title' | 'code';
  /** A decoration, omitted at large text sizes. */
  leading?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  hint,
  counterLimit,
  variant = 'regular',
  leading,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const isLargeText = useIsLargeText();
  const backgroundColor = useControlColor();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accentText : backgroundColor;
  const borderColor = error === undefined ? validBorderColor : colors.danger;
  const length = countGraphemes(inputProps.value);
  return (
    <View style={[styles.field, style]}>
      {!isLabelHidden && (
        <Text variant="captionStrong" color="textSecondary" style={styles.note}>
          {label}
        </Text>
      )}
      <View style={[styles.box, boxStyles[variant], { backgroundColor, borderColor }]}>
        {!isLargeText && leading}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputStyles[variant], { color: colors.textPrimary }]}
          {...inputProps}
        />
        {counterLimit !== undefined && (
          <Text
            variant="caption"
            color={length > counterLimit ? 'danger' : 'textSecondary'}
            maxFontSizeMultiplier={1.2}
            isTabular
          >
            {`${length}/${counterLimit}`}
          </Text>
        )}
      </View>
      {error !== undefined && (
        <View style={styles.note}>
          <InlineMessage message={error} />
        </View>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  note: { paddingHorizontal: spacing.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg - sizes.selectedBorder,
    borderWidth: sizes.selectedBorder,
  },
  input: { flex: 1, minWidth: 0, alignSelf: 'stretch' },
});

const boxStyles = StyleSheet.create({
  regular: { minHeight: sizes.row, borderRadius: radii.control },
  title: { minHeight: 86, borderRadius: radii.card },
  code: { minHeight: 48, borderRadius: radii.round },
});

// No line height: it shifts the text of a single-line input on iOS.
const inputStyles = StyleSheet.create({
  regular: { fontSize: typography.headline.fontSize },
  title: { fontSize: 20, fontWeight: typography.headline.fontWeight },
  code: { fontSize: typography.label.fontSize, fontFamily: typography.code.fontFamily },
});
