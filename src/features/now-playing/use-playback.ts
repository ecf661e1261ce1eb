import { getInputName } from '../../domain/inputs';
import {
  findPlayingZone,
  getPlayedInputCode,
  isNowPlayingVisible,
  type NowPlayingMedia,
} from '../../domain/now-playing';
import type { ZoneId } from '../../domain/zones';
import { useSession } from '../runtime/runtime-context';
import { useDisplayedState } from '../runtime/use-client-state';
import { useSelectedState } from '../runtime/use-observable';
import { useInputs, useReceiver } from '../runtime/use-stored';

export interface Playback {
  media: NowPlayingMedia;
  zone: ZoneId;
  inputName: string;
}

/** What a zone is playing through HEOS, or null. Follows neither the progress nor the volume. */
export function usePlayback(): Playback | null {
  const inputs = useInputs();
  const hasDbScale = useReceiver((receiver) => receiver.capabilities.hasDbScale);
  const media = useSelectedState(useSession().heos, (state) => state.media);
  return useDisplayedState(({ zones }) => {
    const zone = findPlayingZone(zones, hasDbScale);
    if (media === null || zone === null) return null;
    if (!isNowPlayingVisible({ media }, zones, hasDbScale)) return null;
    return { media, zone, inputName: getInputName(inputs, getPlayedInputCode(zones, zone) ?? '') };
  });
}
