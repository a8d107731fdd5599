import { createStore } from 'zustand/vanilla';
import { findUpcomingCut } from '../../domain/editor/cutNavigation';
import type { Segment } from '../../domain/segments';
import { clamp } from '../../utils/clamp';

/** Players omit `onSeek`, for example when they are at the target already. */
export const SEEK_TIMEOUT_MS = 600;
/** Longer than any interval between progress events. */
export const LOOKAHEAD_MS = 400;

export interface Player {
  seek(timeSeconds: number): void;
}

export interface PlaybackState {
  positionMs: number;
  isPlaying: boolean;
  isSeeking: boolean;
  /** True in "Preview kept" mode. */
  isSkippingCuts: boolean;
}

/** Drives a video player: position, coalesced seeks and jumps over cuts. */
export class PlaybackController {
  readonly state = createStore<PlaybackState>(() => ({
    positionMs: 0,
    isPlaying: false,
    isSeeking: false,
    isSkippingCuts: false,
  }));

  private player: Player | null = null;
  private segments: Segment[] = [];
  /** True if `positionMs` changed while the player was still seeking. */
  private hasQueuedSeek = false;
  /** Jumps only move forward, or a player that seeks short would loop. */
  private lastJumpTargetMs = 0;
  private seekTimer: ReturnType<typeof setTimeout> | undefined;
  private jumpTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(readonly durationMs: number) {}

  attachPlayer(player: Player | null): void {
    this.player = player;
  }

  getSegments(): Segment[] {
    return this.segments;
  }

  setSegments(segments: Segment[]): void {
    this.segments = segments;
    this.scheduleJump();
  }

  setSkippingCuts(isSkippingCuts: boolean): void {
    this.state.setState({ isSkippingCuts });
    this.scheduleJump();
  }

  play(): void {
    if (this.state.getState().positionMs >= this.durationMs) {
      this.seekTo(0);
    }
    this.state.setState({ isPlaying: true });
    this.scheduleJump();
  }

  pause(): void {
    clearTimeout(this.jumpTimer);
    this.state.setState({ isPlaying: false });
  }

  seekTo(timeMs: number): void {
    this.lastJumpTargetMs = 0;
    this.requestSeek(timeMs);
  }

  handleProgress(timeMs: number): void {
    const { isPlaying, isSeeking } = this.state.getState();
    // During a seek, the player still reports its previous position.
    if (isPlaying && !isSeeking) {
      this.state.setState({ positionMs: Math.min(timeMs, this.durationMs) });
      this.scheduleJump();
    }
  }

  handleSeekCompletion(): void {
    clearTimeout(this.seekTimer);
    if (this.hasQueuedSeek) {
      this.startSeek();
      return;
    }
    this.state.setState({ isSeeking: false });
    this.scheduleJump();
  }

  handleEnd(): void {
    this.pause();
    this.state.setState({ positionMs: this.durationMs });
  }

  private requestSeek(timeMs: number): void {
    clearTimeout(this.jumpTimer);
    const wasSeeking = this.state.getState().isSeeking;
    const positionMs = clamp(timeMs, 0, this.durationMs);
    this.state.setState({ positionMs, isSeeking: true });
    if (wasSeeking) {
      this.hasQueuedSeek = true;
    } else {
      this.startSeek();
    }
  }

  private startSeek(): void {
    this.hasQueuedSeek = false;
    this.seekTimer = setTimeout(
      () => this.handleSeekCompletion(),
      SEEK_TIMEOUT_MS,
    );
    this.player?.seek(this.state.getState().positionMs / 1000);
  }

  /** Sets a timer for the next cut, since progress events would arrive late. */
  private scheduleJump(): void {
    clearTimeout(this.jumpTimer);
    const { positionMs, isPlaying, isSeeking, isSkippingCuts } =
      this.state.getState();
    if (!isPlaying || isSeeking || !isSkippingCuts) {
      return;
    }
    const cut = findUpcomingCut(this.segments, positionMs);
    if (!cut || cut.endMs <= this.lastJumpTargetMs) {
      return;
    }
    const delayMs = Math.max(cut.startMs - positionMs, 0);
    if (delayMs <= LOOKAHEAD_MS) {
      this.jumpTimer = setTimeout(() => this.jumpTo(cut.endMs), delayMs);
    }
  }

  private jumpTo(targetMs: number): void {
    if (targetMs >= this.durationMs) {
      this.handleEnd();
      return;
    }
    this.lastJumpTargetMs = targetMs;
    this.requestSeek(targetMs);
  }
}
