export interface Haptics {
  /** Confirms a press-and-hold gesture. */
  playImpact: () => void;
}
