/** The numbers that a tutorial animates. */
export type AnimationState = Record<string, number>;

/** Returns the SVG markup of one element. The same function in consecutive scenes stays visible. */
export type Layer<State = unknown> = (state: State) => string;

/** A scene fades the previous layers out and its own in, runs its motion, and is then static. */
export interface Scene<State> {
  durationSec: number;
  /** One line. A part between two `$` is set as math. */
  caption: string;
  /** From back to front. */
  layers: Layer<State>[];
  motion?: {
    to: Partial<State>;
    durationSec: number;
    /** These fade in when the motion has ended. */
    endLayers?: Layer<State>[];
  };
}

export interface Storyboard<State> {
  /** SVG markup for the thumbnail and the title card. */
  illustration: string;
  initialState: State;
  scenes: Scene<State>[];
}
