import { useToast } from '../../components/toast';
import type { NightSchedule } from '../../domain/night-mode';
import type { VolumeCeilings } from '../../domain/volume';
import { getCeilings } from '../../domain/volume-limits';
import { getPreferences } from '../../storage/preferences';
import { listReceivers } from '../../storage/receivers';
import { useExecuteAction } from '../runtime/use-execute-action';
import { useReceiver, useStored } from '../runtime/use-stored';

export function useCeilings(): VolumeCeilings {
  return useReceiver(getCeilings);
}

/** Stores the limits at once, and confirms in a toast after the volume has been checked. */
export function useSaveCeilings(): (ceilings: Partial<VolumeCeilings>) => void {
  const executeAction = useExecuteAction();
  const showToast = useToast();
  return (ceilings) => {
    void executeAction({ type: 'setCeilings', ...ceilings }).then((result) => {
      if (result.isSuccess && !result.isWarning) {
        showToast({ message: result.message, tone: 'success' });
      }
    });
  };
}

export function useNightSchedule(): NightSchedule {
  return useStored((store) => {
    const { isNightScheduleOn, nightStartMinute, nightEndMinute } = getPreferences(store);
    return { isNightScheduleOn, nightStartMinute, nightEndMinute };
  });
}

/** The name of the receiver that the limits belong to; undefined while it is the only one. */
export function useLimitOwnerName(): string | undefined {
  const name = useReceiver((receiver) => receiver.name);
  return useStored((store) => listReceivers(store).length > 1) ? name : undefined;
}
