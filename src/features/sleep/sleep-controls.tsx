import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/button';
import { Grid } from '../../components/grid';
import { OptionTile } from '../../components/option-tile';
import { Stepper } from '../../components/stepper';
import { Text } from '../../components/text';
import { formatSpokenMinutes } from '../../domain/duration-format';
import { spacing } from '../../theme/metrics';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useSleepRemainingSeconds } from './use-sleep-countdown';

const PRESET_MINUTES = [15, 30, 60, 90];
const INITIAL_CUSTOM_MINUTES = 45;

interface SleepControlsProps {
  maxMinutes: number;
  isDisabled: boolean;
}

export function SleepControls({ maxMinutes, isDisabled }: SleepControlsProps): ReactElement {
  const executeAction = useExecuteAction();
  // The receiver reports only the time left, so a preset is marked while it equals that time.
  const remainingMinutes = Math.ceil(useSleepRemainingSeconds() / 60);
  const [chosenMinutes, setChosenMinutes] = useState(INITIAL_CUSTOM_MINUTES);
  const customMinutes = Math.min(chosenMinutes, maxMinutes);
  const presets = PRESET_MINUTES.filter((minutes) => minutes <= maxMinutes);

  function startTimer(minutes: number): void {
    void executeAction({ type: 'startSleepTimer', minutes });
  }

  return (
    <>
      <Grid columnCount={presets.length}>
        {presets.map((minutes) => (
          <OptionTile
            key={minutes}
            role="button"
            label={String(minutes)}
            caption="minutes"
            spokenLabel={formatSpokenMinutes(minutes)}
            isSelected={minutes === remainingMinutes}
            isDisabled={isDisabled}
            onPress={() => startTimer(minutes)}
          />
        ))}
      </Grid>
      <View style={styles.row}>
        <Text style={styles.customLabel}>Custom</Text>
        <Stepper
          label="Custom time"
          value={customMinutes}
          min={1}
          max={maxMinutes}
          valueText={`${customMinutes} min`}
          spokenValue={formatSpokenMinutes(customMinutes)}
          isDisabled={isDisabled}
          onChange={setChosenMinutes}
        />
      </View>
      <Grid columnCount={2}>
        <Button
          variant="danger"
          label="Cancel timer"
          isDisabled={isDisabled || remainingMinutes === 0}
          onPress={() => void executeAction({ type: 'cancelSleepTimer' })}
          style={styles.button}
        />
        <Button
          label={`Start ${customMinutes} min`}
          isDisabled={isDisabled}
          onPress={() => startTimer(customMinutes)}
          style={styles.button}
        />
      </Grid>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.gap },
  customLabel: { flexGrow: 1 },
  button: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
