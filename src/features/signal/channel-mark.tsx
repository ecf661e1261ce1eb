import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../../components/text';
import { applyOpacity, type ColorName } from '../../theme/colors';
import { opacities, radii, sizes } from '../../theme/metrics';
import { type Theme, useStyles } from '../../theme/theme';

const LABEL_COLORS = {
  active: 'onAccent',
  height: 'accentText',
  inactive: 'textSecondary',
} satisfies Record<string, ColorName>;

export type MarkVariant = keyof typeof LABEL_COLORS;

interface ChannelMarkProps {
  /** Filled, outlined or dashed, so that color is not the only difference. */
  variant: MarkVariant;
  label?: string;
  style: StyleProp<ViewStyle>;
}

/** One channel or speaker of a diagram. The diagram as a whole carries the accessible name. */
export function ChannelMark({ variant, label, style }: ChannelMarkProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.mark, styles[variant], style]}>
      {label !== undefined && (
        <Text
          variant="diagramLabel"
          color={LABEL_COLORS[variant]}
          allowFontScaling={false}
          numberOfLines={1}
        >
          {label}
        </Text>
      )}
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    mark: {
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: sizes.selectedBorder,
      borderRadius: radii.round,
    },
    active: { backgroundColor: colors.accent, borderColor: colors.accent },
    height: { backgroundColor: colors.accentSurface, borderColor: colors.accentText },
    inactive: {
      backgroundColor: colors.surface,
      borderColor: applyOpacity(colors.textSecondary, opacities.disabled),
      borderStyle: 'dashed',
    },
  });
