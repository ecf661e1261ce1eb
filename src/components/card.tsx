import { useContext, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { PressableBase } from './pressable-base';
import { IsOnSurfaceContext, useControlColor } from './surface';

interface CardProps {
  children: ReactNode;
  /** Draws the accent outline. */
  isSelected?: boolean;
  style?: StyleProp<ViewStyle>;
}

interface PressableCardProps extends CardProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isBusy?: boolean;
}

function CardContent({ children, isSelected }: Omit<CardProps, 'style'>): ReactElement {
  const { colors } = useTheme();
  const isCardOnSurface = useContext(IsOnSurfaceContext);
  return (
    <IsOnSurfaceContext value={!isCardOnSurface}>
      {children}
      {isSelected && <View style={[styles.outline, { borderColor: colors.accentText }]} />}
    </IsOnSurfaceContext>
  );
}

export function Card({ children, isSelected, style }: CardProps): ReactElement {
  const backgroundColor = useControlColor();
  return (
    <View style={[styles.card, { backgroundColor }, style]}>
      <CardContent isSelected={isSelected}>{children}</CardContent>
    </View>
  );
}

/** A card that is one button. Screen readers cannot reach a control nested in it. */
export function PressableCard({
  children,
  style,
  ...pressableProps
}: PressableCardProps): ReactElement {
  const backgroundColor = useControlColor();
  return (
    <PressableBase style={[styles.card, { backgroundColor }, style]} {...pressableProps}>
      <CardContent isSelected={pressableProps.isSelected}>{children}</CardContent>
    </PressableBase>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderRadius: radii.card, overflow: 'hidden' },
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: sizes.selectedBorder,
    borderRadius: radii.card,
    pointerEvents: 'none',
  },
});
