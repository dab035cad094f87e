const SPEAKING_LEVEL = 0.03;
// Samples for which the indicator stays on, so that pauses between words do not toggle it.
const HOLD_SAMPLE_COUNT = 3;

/** Turns periodic audio levels into the list of participants who are speaking. */
export default class SpeakerDetector {
  constructor() {
    this.remainingSamplesById = new Map();
  }

  /** Returns the ids of those speaking, the one who began first at index 0. */
  addSample(levelsById) {
    for (const [id, remainingCount] of this.remainingSamplesById) {
      this.remainingSamplesById.set(id, remainingCount - 1);
    }
    for (const [id, level] of Object.entries(levelsById)) {
      if (level >= SPEAKING_LEVEL) {
        this.remainingSamplesById.set(id, HOLD_SAMPLE_COUNT);
      }
    }
    for (const [id, remainingCount] of this.remainingSamplesById) {
      if (remainingCount === 0) {
        this.remainingSamplesById.delete(id);
      }
    }
    return [...this.remainingSamplesById.keys()];
  }
}
