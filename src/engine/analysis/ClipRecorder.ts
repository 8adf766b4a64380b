import { listAtomIndices } from '@/src/chemistry/topology';

import type { EventClip, ObservedState, ReactionEvent } from './types';

/** Positions are kept at every step that is a multiple of this interval (2 fs). */
export const CLIP_INTERVAL_STEPS = 4;

/** A clip extends this far on each side of its event (100 fs). */
const CLIP_MARGIN_STEPS = 200;

/** The clip of an event with more atoms keeps every fifth frame, so no clip exceeds 100 kB. */
const MAX_FULL_RATE_ATOM_COUNT = 60;
const LARGE_CLIP_INTERVAL_STEPS = 5 * CLIP_INTERVAL_STEPS;

interface ClipFrame {
  positions: Float32Array;
  partialCharges: Float32Array;
  potentialEnergyEv: number;
  kineticEnergyEv: number;
}

/** Keeps the recent positions of all atoms in a ring buffer and cuts event clips from it. */
export class ClipRecorder {
  private readonly frames: ClipFrame[];
  private firstStep = Infinity;
  private lastStep = -Infinity;
  /** Events whose clips end after `lastStep`. */
  private incompleteEvents: ReactionEvent[] = [];
  private readonly clipsByEventId = new Map<string, EventClip>();

  /** `maxEventAgeSteps` is the longest delay between an event's step and its `addEvent` call. */
  constructor(atomCount: number, maxEventAgeSteps: number) {
    const frameCount = Math.ceil((maxEventAgeSteps + CLIP_MARGIN_STEPS) / CLIP_INTERVAL_STEPS) + 2;
    this.frames = Array.from({ length: frameCount }, () => ({
      positions: new Float32Array(3 * atomCount),
      partialCharges: new Float32Array(atomCount),
      potentialEnergyEv: 0,
      kineticEnergyEv: 0,
    }));
  }

  /** Call at every step that is a multiple of CLIP_INTERVAL_STEPS. */
  addFrame(state: ObservedState): void {
    const { step, positions, partialCharges, potentialEnergyEv, kineticEnergyEv } = state;
    const frame = this.getFrame(step);
    frame.positions.set(positions);
    frame.partialCharges.set(partialCharges);
    frame.potentialEnergyEv = potentialEnergyEv;
    frame.kineticEnergyEv = kineticEnergyEv;
    this.firstStep = Math.min(this.firstStep, step);
    this.lastStep = step;

    for (const event of this.incompleteEvents) {
      if (this.isClipComplete(event)) {
        this.clipsByEventId.set(event.id, this.extractClip(event));
        this.incompleteEvents = this.incompleteEvents.filter(other => other !== event);
      }
    }
  }

  addEvent(event: ReactionEvent): void {
    this.clipsByEventId.set(event.id, this.extractClip(event));
    if (!this.isClipComplete(event)) {
      this.incompleteEvents.push(event);
    }
  }

  /** Returns the latest version of each clip that changed since the previous call. */
  drainClips(): EventClip[] {
    const clips = [...this.clipsByEventId.values()];
    this.clipsByEventId.clear();
    return clips;
  }

  private isClipComplete(event: ReactionEvent): boolean {
    return event.step + CLIP_MARGIN_STEPS <= this.lastStep;
  }

  private getFrame(step: number): ClipFrame {
    return this.frames[(step / CLIP_INTERVAL_STEPS) % this.frames.length];
  }

  private extractClip({ id, step, reactants }: ReactionEvent): EventClip {
    const atomIndices = listAtomIndices(reactants);
    const isLarge = atomIndices.length > MAX_FULL_RATE_ATOM_COUNT;
    const intervalSteps = isLarge ? LARGE_CLIP_INTERVAL_STEPS : CLIP_INTERVAL_STEPS;
    const centerStep = step - (step % CLIP_INTERVAL_STEPS);
    const firstStep = Math.max(centerStep - CLIP_MARGIN_STEPS, this.firstStep);
    const lastStep = Math.min(centerStep + CLIP_MARGIN_STEPS, this.lastStep);

    const frames: ClipFrame[] = [];
    for (let frameStep = firstStep; frameStep <= lastStep; frameStep += intervalSteps) {
      frames.push(this.getFrame(frameStep));
    }
    const coordinateIndices = atomIndices.flatMap(index => [
      3 * index,
      3 * index + 1,
      3 * index + 2,
    ]);
    const coordinates = frames.flatMap(frame =>
      coordinateIndices.map(index => frame.positions[index])
    );
    const charges = frames.flatMap(frame => atomIndices.map(index => frame.partialCharges[index]));
    return {
      eventId: id,
      firstStep,
      intervalSteps,
      positions: new Float32Array(coordinates),
      partialCharges: new Float32Array(charges),
      potentialEnergiesEv: Float64Array.from(frames, frame => frame.potentialEnergyEv),
      kineticEnergiesEv: Float64Array.from(frames, frame => frame.kineticEnergyEv),
    };
  }
}
