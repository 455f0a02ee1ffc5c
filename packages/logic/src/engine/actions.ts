/** Everything that can be asked of the engine. */

/** The loops under an arcade level or a lesson. */
export interface Backing {
  loopSlots: number[];
  /** The whole beat, counted from 0, on which the loops come in. */
  fromBeat: number;
  /** This many clicks lead up to it. */
  countInBeats: number;
}
