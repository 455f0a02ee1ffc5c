/** A pad's file is missing, is not audio, or is not as long as its manifest says. */
export class DamagedSampleError extends Error {
  readonly padName: string;

  constructor(padName: string, cause: unknown) {
    super(`The sample of the pad "${padName}" is damaged`, { cause });
    this.name = 'DamagedSampleError';
    this.padName = padName;
  }
}
