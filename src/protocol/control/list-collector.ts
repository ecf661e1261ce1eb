import type { ReceiverState, SoundModeGroup } from '../../domain/receiver-state';
import type { ControlMessage } from './control-message';

type SoundModeListEntry = Extract<ControlMessage, { kind: 'soundModeListEntry' }>;

/** A list whose first entries were missed has gaps, and must not replace a complete one. */
function isComplete(entries: Map<number, SoundModeListEntry>): boolean {
  return entries.size > 0 && Math.max(...entries.keys()) === entries.size;
}

/** Collects the lists that arrive interleaved with other lines, and commits each at its end. */
export class ListCollector {
  private readonly allModes = new Map<number, SoundModeListEntry>();
  private readonly activeGroupModes = new Map<number, SoundModeListEntry>();
  private trims: Record<string, number> = {};

  collectMessage(state: ReceiverState, message: ControlMessage): ReceiverState {
    if (message.kind === 'soundModeListEntry') {
      const entries = message.group === null ? this.activeGroupModes : this.allModes;
      if (message.index === 1) entries.clear();
      entries.set(message.index, message);
    } else if (message.kind === 'channelTrim') {
      if (message.channel === 'FL') this.trims = {};
      this.trims[message.channel] = message.trimDb;
    } else if (message.kind === 'listEnd') {
      if (message.list === 'channelTrims') return this.commitTrims(state);
      if (message.list === 'allSoundModes') return this.commitAllModes(state);
      return this.commitActiveGroupModes(state);
    }
    return state;
  }

  /** The report of a single changed trim may end in `CVEND` too, but lacks the front pair. */
  private commitTrims(state: ReceiverState): ReceiverState {
    const channelTrims = this.trims;
    this.trims = {};
    return 'FL' in channelTrims && 'FR' in channelTrims ? { ...state, channelTrims } : state;
  }

  private commitAllModes(state: ReceiverState): ReceiverState {
    if (!isComplete(this.allModes)) return state;
    const listedSoundModes: Partial<Record<SoundModeGroup, string[]>> = {};
    for (const { group, name } of this.allModes.values()) {
      if (group !== null) (listedSoundModes[group] ??= []).push(name);
    }
    return { ...state, listedSoundModes };
  }

  private commitActiveGroupModes(state: ReceiverState): ReceiverState {
    if (!isComplete(this.activeGroupModes)) return state;
    const activeGroupSoundModes = [...this.activeGroupModes.values()].map(({ name }) => name);
    return { ...state, activeGroupSoundModes };
  }
}
