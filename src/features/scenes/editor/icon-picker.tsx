import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/icon';
import { PressableBase } from '../../../components/pressable-base';
import { getSceneIconAppearance } from '../../../components/scene-icons';
import { useSelectableStyle } from '../../../components/surface';
import { useIsNarrowWindow } from '../../../components/use-is-narrow-window';
import { SCENE_ICONS, type SceneIcon } from '../../../domain/scene';
import { radii, spacing } from '../../../theme/metrics';

interface IconOptionProps {
  sceneIcon: SceneIcon;
  isSelected: boolean;
  onPress: () => void;
}

function IconOption({ sceneIcon, isSelected, onPress }: IconOptionProps): ReactElement {
  const { icon, color, spokenName } = getSceneIconAppearance(sceneIcon);
  const isNarrowWindow = useIsNarrowWindow();
  const selectableStyle = useSelectableStyle(isSelected);
  return (
    <View style={[styles.cell, isNarrowWindow && styles.narrowCell]}>
      <PressableBase
        role="radio"
        label={`${spokenName} icon`}
        isSelected={isSelected}
        onPress={onPress}
        style={[styles.option, selectableStyle]}
      >
        <Icon icon={icon} size={20} color={isSelected ? color : 'textSecondary'} />
      </PressableBase>
    </View>
  );
}

interface IconPickerProps {
  value: SceneIcon;
  onChange: (icon: SceneIcon) => void;
}

export function IconPicker({ value, onChange }: IconPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Icon" style={styles.picker}>
      {SCENE_ICONS.map((sceneIcon) => (
        <IconOption
          key={sceneIcon}
          sceneIcon={sceneIcon}
          isSelected={sceneIcon === value}
          onPress={() => onChange(sceneIcon)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.xs,
    marginVertical: spacing.xxs,
  },
  // Seven columns, or five where a seventh of the width is less than a touch target.
  cell: { width: '14.28%', alignItems: 'center' },
  narrowCell: { width: '20%' },
  option: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
