import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Grid } from '../../components/grid';
import { getInputIcon } from '../../components/input-icons';
import { OptionTile } from '../../components/option-tile';
import type { Input } from '../../domain/inputs';

interface InputGridProps {
  inputs: readonly Input[];
  selectedCode: string | null;
  onSelect: (inputCode: string) => void;
  isDisabled?: boolean;
}

export function InputGrid({
  inputs,
  selectedCode,
  onSelect,
  isDisabled,
}: InputGridProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Inputs">
      <Grid columnCount={2}>
        {inputs.map(({ code, displayName }) => (
          <OptionTile
            key={code}
            label={displayName}
            icon={getInputIcon(displayName, code)}
            isSelected={code === selectedCode}
            isDisabled={isDisabled}
            onPress={() => onSelect(code)}
          />
        ))}
      </Grid>
    </View>
  );
}
