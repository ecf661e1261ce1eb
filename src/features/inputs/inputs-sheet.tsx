import { router } from 'expo-router';
import Cable from 'lucide-react-native/icons/cable';
import type { ReactElement } from 'react';

import { Sheet } from '../../components/sheet';
import { StatusView } from '../../components/status-view';
import { getZoneName } from '../../domain/zone-names';
import { listZoneIds, type ZoneId } from '../../domain/zones';
import { ConnectionBanner } from '../connection/connection-banner';
import { useDisplayedState, useIsConnected } from '../runtime/use-client-state';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useInputs, useReceiver } from '../runtime/use-stored';
import { listInputChoices } from './input-choices';
import { InputGrid } from './input-grid';

function InputChoices({ zone }: { zone: ZoneId }): ReactElement {
  const executeAction = useExecuteAction();
  const isConnected = useIsConnected();
  const currentCode = useDisplayedState((state) => state.zones[zone].inputCode);
  const choices = listInputChoices(useInputs(), zone, currentCode);

  function selectInput(inputCode: string): void {
    void executeAction({ type: 'selectInput', zone, inputCode });
    router.back();
  }

  if (choices.length === 0) {
    return (
      <StatusView
        isCompact
        icon={Cable}
        title="No inputs to show"
        message="Turn the receiver on. If the list stays empty, check Hide Sources in its setup menu."
      />
    );
  }
  return (
    <InputGrid
      inputs={choices}
      selectedCode={currentCode}
      isDisabled={!isConnected}
      onSelect={selectInput}
    />
  );
}

export function InputsSheet({ zone }: { zone: ZoneId }): ReactElement {
  const zoneName = useReceiver((receiver) => getZoneName(receiver, zone));
  const isSupported = useReceiver(
    ({ capabilities }) =>
      capabilities.hasInputSelection && listZoneIds(capabilities.zoneCount).includes(zone),
  );
  const currentCode = useDisplayedState((state) => state.zones[zone].inputCode);
  const hiddenCurrentInput = useInputs().find(
    (input) => input.code === currentCode && !input.visible,
  );
  return (
    <Sheet
      title={zone === 'main' ? 'Input' : `${zoneName} input`}
      subtitle={
        hiddenCurrentInput &&
        `Now on ${hiddenCurrentInput.displayName}, which is hidden on the receiver`
      }
    >
      <ConnectionBanner />
      {isSupported ? (
        <InputChoices zone={zone} />
      ) : (
        <StatusView
          isCompact
          icon={Cable}
          title="Not available"
          message="This receiver doesn’t let the app change this input. Use its own remote."
        />
      )}
    </Sheet>
  );
}
