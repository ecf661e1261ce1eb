import type { SoundFavorite } from '../../domain/sound-favorite';
import { listSoundFavorites } from '../../storage/sound-favorites';
import { useSession } from '../runtime/runtime-context';
import { useStored } from '../runtime/use-stored';

export function useSoundFavorites(): SoundFavorite[] {
  const receiverId = useSession().record.id;
  return useStored((store) => listSoundFavorites(store, receiverId));
}
