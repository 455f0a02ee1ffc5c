/**
 * The tap's path. It reads the audio clock, asks `logic` what follows, and has
 * the player carry that out: first the sound, then the plan, then everything else.
 */
import {
  catchUp,
  decide,
  isAtRest,
  isLate,
  plan,
  slotsToArm,
  type EngineAction,
  type DeckState
} from 'logic';
import type { AudioBuffer } from 'react-native-audio-api';
import type { Command } from 'shared';

import { Player } from '../graph/Player';
import type { Output } from '../Output';

/** How far past the player's budget fingers may go, should the clock stop unnoticed. */
const OVERDRAFT_VOICES = 20;

function makesSound(action: EngineAction): boolean {
  if ('isOn' in action) return action.isOn;
  return ['hit', 'slide', 'rejoin', 'backing'].includes(action.type);
}

export class Conductor {
  private player: Player | null = null;
  /** Actions that wait for the output to start. */
  private waiting: EngineAction[] = [];
  private isClosed = false;

  constructor(
    private readonly output: Output,
    /** Let go on closing, since a screen may hold a closed instrument for long. */
    public samples: readonly AudioBuffer[],
    public state: DeckState,
    /** After each step, with what has become the past. */
    private readonly onStep: (played: Command[], frame: number) => void
  ) {}

  act(action: EngineAction): void {
    if (this.isClosed) return;
    const isReady = this.player !== null && this.output.isRunning;
    if (this.waiting.length === 0 && (isReady || !makesSound(action))) {
      this.step(action);
      return;
    }
    this.waiting.push(action);
    if (this.output.isRunning) this.settle();
    else void this.output.wake();
  }

  /** The output has started, or is held. A tap that cannot sound is dropped, and lights nothing. */
  settle(): void {
    const { isRunning } = this.output;
    if (isRunning) {
      const { controls } = this.state.sent;
      this.player ??= new Player(this.output, this.samples, controls);
    }
    for (const action of this.waiting.splice(0)) {
      if (isRunning || !makesSound(action)) this.step(action);
    }
    if (isRunning && !this.arm(this.output.frame())) this.output.run(this.tick);
  }

  /** Returns the frame that the state has been brought up to. */
  step(action?: EngineAction): number {
    const { player, output } = this;
    const frame = output.frame();
    const spareVoices = () => player?.armoury.spareVoices(frame) ?? 0;
    const past = catchUp(this.state, frame);
    let { state } = past;
    if (action && !(spareVoices() < -OVERDRAFT_VOICES && makesSound(action))) {
      const decided = decide(state, action, frame);
      player?.carryOut(decided.cues, frame);
      state = decided.state;
    }

    const planned = plan(state, frame, output.isRunning ? spareVoices() : 0);
    player?.carryOut(planned.cues, frame);
    this.state = planned.state;
    if (!isAtRest(this.state)) output.run(this.tick);
    this.onStep(past.played, frame);
    const mustRealign =
      action?.type !== 'realign' && isLate(planned.cues, output.frame());
    return mustRealign ? this.step({ type: 'realign' }) : frame;
  }

  halt(): void {
    this.waiting = this.waiting.filter((action) => !makesSound(action));
    this.step({ type: 'stopAll' });
    this.player?.halt();
  }

  close(): void {
    this.waiting = [];
    this.step({ type: 'stopAll' });
    this.isClosed = true;
    this.player?.close();
    this.player = null;
    this.samples = [];
  }

  /** Arming waits for a tick, so that it never comes between two fingers of one chord. */
  private readonly tick = (): boolean => {
    if (this.isClosed) return false;
    const isArmed = this.arm(this.step());
    return !isArmed || !isAtRest(this.state);
  };

  /** Loops are long to copy, so they are armed one a tick, and no tap waits long behind them. */
  private arm(frame: number): boolean {
    const { player, state } = this;
    return (
      player === null ||
      (player.armoury.arm(slotsToArm(state, 'oneShot'), frame) &&
        player.armoury.arm(slotsToArm(state, 'loop'), frame, 1))
    );
  }
}
