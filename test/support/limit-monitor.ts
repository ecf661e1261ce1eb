import type { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import { isNightModeActive } from '../../src/domain/night-mode';
import type { AppStore } from '../../src/storage/app-store';
import { getPreferences } from '../../src/storage/preferences';
import { getReceiver } from '../../src/storage/receivers';

const ZONES_BY_PREFIX = { MV: 'main', Z2: 'zone2', Z3: 'zone3' } as const;
const UNCLAMPED_COMMAND_PATTERN = /^(MV|Z[23])(UP|DOWN)|QUICK|SMART/;

/** Reads a volume command without the app's parser. */
export function readVolumeCommand(line: string) {
  const match = /^(MV|Z2|Z3)(\d\d)(\d?)$/.exec(line);
  if (match === null) return null;
  const zone = ZONES_BY_PREFIX[match[1] as keyof typeof ZONES_BY_PREFIX];
  return { zone, volumeRaw: Number(`${match[2]}.${match[3]}`) };
}

/** Collects every write that exceeds a limit in force at that moment, computed without the clamp. */
export function monitorLimit(store: AppStore, receiverId: string, simulator: SimulatedReceiver) {
  const monitor = { violations: [] as string[], volumeWriteCount: 0 };
  const isCdReceiver = simulator.options.model.category === 'cd';
  simulator.subscribeToCommands(({ line }) => {
    if (UNCLAMPED_COMMAND_PATTERN.test(line)) monitor.violations.push(line);
    const command = readVolumeCommand(line);
    if (command === null) return;
    const { ceilingRaw, nightCeilingRaw } = getReceiver(store, receiverId)!;
    const isNight = isNightModeActive(getPreferences(store), Date.now());
    const limitRaw = Math.min(
      isCdReceiver ? 60 : 98,
      ceilingRaw ?? (isCdReceiver ? 40 : 70),
      isNight ? (nightCeilingRaw ?? (isCdReceiver ? 20 : 45)) : Infinity,
      simulator.options.volumeLimitsRaw[command.zone] ?? Infinity,
    );
    const isWholeStepOnly = isCdReceiver || command.zone !== 'main';
    monitor.volumeWriteCount += 1;
    if (command.volumeRaw > limitRaw || (isWholeStepOnly && !Number.isInteger(command.volumeRaw))) {
      monitor.violations.push(`${line} with limit ${limitRaw}`);
    }
  });
  return monitor;
}
