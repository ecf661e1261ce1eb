import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListRow } from '../../components/list-row';
import { ListSection } from '../../components/list-section';
import { SegmentedControl } from '../../components/segmented-control';
import {
  findCurrentSection,
  type SoundModeChoice,
  type SoundModeSection,
} from '../../domain/sound-mode-choices';
import { spacing } from '../../theme/metrics';
import { useServices } from '../runtime/runtime-context';
import { useExecuteAction } from '../runtime/use-execute-action';
import { describeSoundMode } from './describe-sound-mode';

interface SectionListProps {
  section: SoundModeSection;
  isVisible: boolean;
  isDisabled: boolean;
}

function SoundModeList({ section, isVisible, isDisabled }: SectionListProps): ReactElement {
  const { haptics } = useServices();
  const executeAction = useExecuteAction();
  const selectChoice = ({ command, isActive }: SoundModeChoice): void => {
    if (command === null || isActive) return;
    haptics.playStep();
    void executeAction({ type: 'selectSoundMode', soundMode: command, group: section.group });
  };
  return (
    <View
      role="radiogroup"
      aria-label={`${section.label} modes`}
      aria-hidden={!isVisible}
      style={[styles.list, !isVisible && styles.hidden]}
    >
      <ListSection isPlain>
        {section.choices.map((choice) => (
          <ListRow
            key={choice.label}
            title={choice.label}
            subtitle={describeSoundMode(choice.label)}
            isChecked={choice.isActive}
            isDisabled={isDisabled || !isVisible}
            onPress={() => selectChoice(choice)}
          />
        ))}
      </ListSection>
    </View>
  );
}

interface SoundModePickerProps {
  sections: SoundModeSection[];
  isDisabled: boolean;
}

/** Follows the receiver's group until the user browses another. Browsing changes nothing. */
export function SoundModePicker({ sections, isDisabled }: SoundModePickerProps): ReactElement {
  const [browsedLabel, setBrowsedLabel] = useState<string | null>(null);
  const visibleSection =
    sections.find(({ label }) => label === browsedLabel) ?? findCurrentSection(sections);
  return (
    <View style={styles.picker}>
      {sections.length > 1 && (
        <SegmentedControl
          label="Sound mode group"
          options={sections.map(({ label }) => ({ value: label, label }))}
          value={visibleSection?.label ?? null}
          onChange={setBrowsedLabel}
        />
      )}
      <View style={styles.listStack}>
        {sections.map((section) => (
          <SoundModeList
            key={section.label}
            section={section}
            isVisible={section === visibleSection}
            isDisabled={isDisabled}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.xs },
  // The lists overlap, so the sheet has the height of the longest one at any text size.
  listStack: { flexDirection: 'row' },
  list: { width: '100%', marginRight: '-100%' },
  hidden: { opacity: 0, pointerEvents: 'none', zIndex: -1 },
});
