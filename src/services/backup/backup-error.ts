export type BackupRefusal =
  | 'sampleMode'
  | 'tooLarge'
  | 'empty'
  | 'foreign'
  | 'notUtf8'
  | 'truncated'
  | 'newerFormat'
  | 'invalid'
  | 'otherAccount';

/** An export or restore that was refused before it changed anything. */
export class BackupError extends Error {
  override name = 'BackupError';
  readonly kind: BackupRefusal;
  /** For `invalid`, the keys and indexes that lead to the rejected value. */
  readonly path: readonly PropertyKey[];

  constructor(kind: BackupRefusal, message: string, path: readonly PropertyKey[] = []) {
    super(message);
    this.kind = kind;
    this.path = path;
  }
}

export function assertNotSampleMode({ sampleMode }: { sampleMode: boolean }): void {
  if (sampleMode) throw new BackupError('sampleMode', 'sampleMode must be false');
}
