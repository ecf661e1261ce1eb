export interface Input {
  /** The port 23 code, for example `SAT/CBL`. */
  code: string;
  displayName: string;
  visible: boolean;
}
