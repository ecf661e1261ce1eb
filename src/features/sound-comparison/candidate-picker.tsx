import Ear from 'lucide-react-native/icons/ear';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '../../components/button';
import { Grid } from '../../components/grid';
import { InlineMessage } from '../../components/inline-message';
import { Section } from '../../components/list-section';
import { OptionTile } from '../../components/option-tile';
import { SegmentedControl } from '../../components/segmented-control';
import { StatusView } from '../../components/status-view';
import { Text } from '../../components/text';
import { ROUND_COUNT } from '../../domain/blind-comparison';
import { useCanCaptureSound } from '../sound/use-sound-status';
import type { CandidatePair, ComparisonKind } from './comparison-kinds';
import { ComparisonLayout } from './comparison-layout';

const DEFAULT_INDEXES = [0, 1];
/** Below this window height at the default text size, the icon would push the choices off the screen. */
const MIN_HEIGHT_WITH_ICON = 760;

function Introduction(): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  const message = `Play something you know well, and vote between A and B in ${ROUND_COUNT} blind rounds.`;
  if (height < MIN_HEIGHT_WITH_ICON * fontScale)
    return <Text color="textSecondary">{message}</Text>;
  return <StatusView isCompact icon={Ear} title="Let your ears decide" message={message} />;
}

interface CandidatePickerProps {
  kinds: ComparisonKind[];
  defaultKind: ComparisonKind;
  onStart: (candidates: CandidatePair) => void;
}

export function CandidatePicker({
  kinds,
  defaultKind,
  onStart,
}: CandidatePickerProps): ReactElement {
  const canCaptureSound = useCanCaptureSound();
  const [kindLabel, setKindLabel] = useState(defaultKind.label);
  const [selectedIndexes, setSelectedIndexes] = useState(DEFAULT_INDEXES);
  const kind = kinds.find(({ label }) => label === kindLabel) ?? defaultKind;
  const [first, second] = kind.candidates.filter((_, index) => selectedIndexes.includes(index));

  /** A third choice replaces the later of the two, so that one can be tried against each other. */
  function toggleCandidate(index: number): void {
    setSelectedIndexes(
      selectedIndexes.includes(index)
        ? selectedIndexes.filter((selectedIndex) => selectedIndex !== index)
        : [...selectedIndexes.slice(0, 1), index],
    );
  }

  return (
    <ComparisonLayout
      footer={
        <>
          {kind.blockReason !== null && <InlineMessage tone="warning" message={kind.blockReason} />}
          <Button
            label="Start"
            isDisabled={!canCaptureSound || kind.blockReason !== null || second === undefined}
            onPress={() => first && second && onStart([first, second])}
          />
        </>
      }
    >
      <Introduction />
      {kinds.length > 1 && (
        <SegmentedControl
          label="What to compare"
          options={kinds.map(({ label }) => ({ value: label, label }))}
          value={kind.label}
          onChange={(label) => {
            setKindLabel(label);
            setSelectedIndexes(DEFAULT_INDEXES);
          }}
        />
      )}
      <Section
        header={kinds.length > 1 ? 'Choose two' : `${kind.label}: choose two`}
        footer="Your settings come back when you leave."
      >
        <Grid columnCount={2}>
          {kind.candidates.map(({ name }, index) => (
            <OptionTile
              key={index}
              role="checkbox"
              label={name}
              icon={selectedIndexes.includes(index) ? SquareCheck : Square}
              isSelected={selectedIndexes.includes(index)}
              onPress={() => toggleCandidate(index)}
            />
          ))}
        </Grid>
      </Section>
    </ComparisonLayout>
  );
}
