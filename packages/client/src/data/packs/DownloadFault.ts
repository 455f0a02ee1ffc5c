/** Why a download failed, in the kinds that a player is told apart. */
export type FaultKind =
  'connection' | 'unavailable' | 'damaged' | 'tooLarge' | 'tooNew' | 'noRoom';

export class DownloadFault extends Error {
  constructor(
    readonly kind: FaultKind,
    detail: string,
    cause?: unknown
  ) {
    super(detail, { cause });
    this.name = 'DownloadFault';
  }
}

/** For `catch`: whatever is not yet a fault becomes one of this kind. */
export function failAs(kind: FaultKind, detail: string) {
  return (cause: unknown): never => {
    if (cause instanceof DownloadFault) throw cause;
    throw new DownloadFault(kind, detail, cause);
  };
}
