export interface Clock {
  /** Returns milliseconds since the Unix epoch. */
  getTimestamp(): number;
}
