import type { CommandQueue } from './command-queue';

/** The documented delay is 1 s. */
const HOLD_MS = 1_100;
/** Real units have ignored commands for up to 5 s. */
export const POWER_ON_WINDOW_MS = 6_000;

/** `holding`: commands wait. `verifying`: commands are resent until the receiver accepts them. */
export type PowerOnPhase = 'holding' | 'verifying' | 'ended';

/** Follows the period after power-on in which a receiver ignores commands. */
export class PowerOnDelay {
  phase: PowerOnPhase = 'ended';
  /** False from power-on until a command has had an effect or the window has ended. */
  isAcceptingCommands = true;
  private timers: ReturnType<typeof setTimeout>[] = [];

  constructor(
    private readonly queue: CommandQueue,
    private readonly onPhaseEnd: (nextPhase: PowerOnPhase) => void,
  ) {}

  start(): void {
    this.stop();
    this.phase = 'holding';
    this.isAcceptingCommands = false;
    this.queue.holdEntries(HOLD_MS);
    this.timers = [
      setTimeout(() => this.enterPhase('verifying'), HOLD_MS),
      setTimeout(() => this.enterPhase('ended'), POWER_ON_WINDOW_MS),
    ];
  }

  stop(): void {
    this.timers.forEach(clearTimeout);
    this.phase = 'ended';
    this.isAcceptingCommands = true;
  }

  recordAcceptedCommand(): void {
    if (this.phase === 'verifying') this.isAcceptingCommands = true;
  }

  private enterPhase(phase: PowerOnPhase): void {
    this.phase = phase;
    this.isAcceptingCommands ||= phase === 'ended';
    this.onPhaseEnd(phase);
  }
}
