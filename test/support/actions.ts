import type { Action } from '../../src/domain/action';
import type { ZoneId } from '../../src/domain/zones';

export function createSetVolume(volumeRaw: number, zone: ZoneId = 'main'): Action {
  return { type: 'setVolume', zone, volumeRaw };
}

export function createStepVolume(deltaRaw: number, zone: ZoneId = 'main'): Action {
  return { type: 'stepVolume', zone, deltaRaw };
}

export function createSetMute(isMuted: boolean, zone: ZoneId = 'main'): Action {
  return { type: 'setMute', zone, isMuted };
}

export function createSetPower(isOn: boolean, zone: ZoneId = 'main'): Action {
  return { type: 'setPower', zone, isOn };
}

export function createSelectInput(inputCode: string, zone: ZoneId = 'main'): Action {
  return { type: 'selectInput', zone, inputCode };
}

export const IN_STANDBY = { initialState: { zones: { main: { power: false } } } };
