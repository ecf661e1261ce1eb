import { useEffect, useState } from 'react';

import type { SoundFacts } from '../../domain/sound-check/sound-facts';
import type { StateKey } from '../../protocol/control/queries';
import { useSession } from '../runtime/runtime-context';
import { useClientState } from '../runtime/use-client-state';
import { useInputs, useReceiver } from '../runtime/use-stored';
import { collectSoundFacts, readSoundKeys } from './read-sound-facts';

interface Reading {
  /** The request that this reading answers, compared by reference. */
  request: object;
  answeredKeys: StateKey[];
}

/**
 * Null while a reading is in progress. A new `checkCount`, or a change of power, input, mode or
 * transport, starts another reading. Afterwards the facts follow the receiver's reports.
 */
export function useSoundFacts(checkCount: number): SoundFacts | null {
  const { client } = useSession();
  const inputs = useInputs();
  const capabilities = useReceiver((receiver) => receiver.capabilities);
  const [reading, setReading] = useState<Reading | null>(null);
  const request = useClientState(({ connection, confirmed, isTurningOn, probeStage }) => ({
    isReady: connection.status === 'connected' && probeStage === 'complete' && !isTurningOn,
    checkCount,
    capabilities,
    transport: connection.transport,
    power: confirmed.zones.main.power,
    inputCode: confirmed.zones.main.inputCode,
    soundMode: confirmed.soundMode,
  }));

  useEffect(() => {
    if (!request.isReady) return undefined;
    let isCurrent = true;
    void readSoundKeys(client, request.capabilities).then((answeredKeys) => {
      if (isCurrent) setReading({ request, answeredKeys });
    });
    return () => {
      isCurrent = false;
    };
  }, [client, request]);

  return useClientState(({ confirmed }) =>
    reading?.request === request
      ? collectSoundFacts(confirmed, reading.answeredKeys, inputs, capabilities)
      : null,
  );
}
