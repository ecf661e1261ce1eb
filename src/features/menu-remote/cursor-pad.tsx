import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/icon';
import { Knob } from '../../components/knob';
import { PressableBase } from '../../components/pressable-base';
import { Text } from '../../components/text';
import { useHoldToRepeat } from '../../components/use-hold-to-repeat';
import type { MenuKey } from '../../domain/action';
import { radii, sizes } from '../../theme/metrics';
import { type Theme, useStyles } from '../../theme/theme';

const ENTER_DIAMETER_RATIO = 0.38;

interface Arrow {
  menuKey: MenuKey;
  label: string;
  icon: LucideIcon;
}

/** The cells of a 2 x 2 grid, row by row. Rotating it by 45° turns each into a full quadrant. */
const ARROWS: Arrow[] = [
  { menuKey: 'up', label: 'Up', icon: ChevronUp },
  { menuKey: 'right', label: 'Right', icon: ChevronRight },
  { menuKey: 'left', label: 'Left', icon: ChevronLeft },
  { menuKey: 'down', label: 'Down', icon: ChevronDown },
];

interface KeyProps {
  isDisabled: boolean;
  onPressKey: (key: MenuKey) => void;
}

function ArrowKey({
  menuKey,
  label,
  icon,
  isDisabled,
  onPressKey,
}: Arrow & KeyProps): ReactElement {
  const styles = useStyles(createStyles);
  const repeatProps = useHoldToRepeat(() => onPressKey(menuKey), isDisabled);
  return (
    <PressableBase
      {...repeatProps}
      label={label}
      feedback="highlight"
      isDisabled={isDisabled}
      style={styles.quadrant}
    >
      <View style={styles.arrow}>
        <Icon icon={icon} size={34} />
      </View>
    </PressableBase>
  );
}

/** The whole ring is touchable, so that a thumb finds each arrow without looking. */
export function CursorPad({
  diameter,
  ...keyProps
}: KeyProps & { diameter: number }): ReactElement {
  const styles = useStyles(createStyles);
  const enterDiameter = diameter * ENTER_DIAMETER_RATIO;
  return (
    <View style={styles.pad}>
      <Knob diameter={diameter}>
        <View style={styles.ring}>
          {ARROWS.map((arrow) => (
            <ArrowKey key={arrow.menuKey} {...arrow} {...keyProps} />
          ))}
        </View>
        <View style={styles.enterWell}>
          <PressableBase
            label="Enter"
            isDisabled={keyProps.isDisabled}
            onPress={() => keyProps.onPressKey('enter')}
            style={[styles.enter, { width: enterDiameter, height: enterDiameter }]}
          >
            <Text variant="headline" color="accentText" maxFontSizeMultiplier={1.4}>
              Enter
            </Text>
          </PressableBase>
        </View>
      </Knob>
    </View>
  );
}

const createStyles = ({ colors }: Theme) =>
  StyleSheet.create({
    pad: { alignSelf: 'center' },
    ring: {
      ...StyleSheet.absoluteFill,
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderRadius: radii.round,
      overflow: 'hidden',
      transform: [{ rotate: '45deg' }],
    },
    quadrant: {
      width: '50%',
      height: '50%',
      alignItems: 'center',
      justifyContent: 'center',
      borderWidth: StyleSheet.hairlineWidth,
      borderColor: colors.border,
    },
    arrow: { transform: [{ rotate: '-45deg' }] },
    enterWell: { borderRadius: radii.round, backgroundColor: colors.surface },
    enter: {
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.round,
      borderWidth: sizes.selectedBorder,
      borderColor: colors.accent,
      backgroundColor: colors.accentSurface,
    },
  });
