/**
 * What checking a folder turns up. Problems are gathered rather than thrown, so
 * that an editor learns of all of them in one run.
 */

/** What is wrong with one file, worded to follow its name: "is empty". */
export class FileProblem extends Error {}

/** A folder that cannot be published, with every reason. */
class FolderError extends Error {
  constructor(
    folder: string,
    readonly problems: string[]
  ) {
    const count = `${problems.length} problem${problems.length > 1 ? 's' : ''}`;
    super([`${folder} has ${count}:`, ...problems].join('\n  - '));
  }
}

export interface ImportOptions {
  onProgress?: (step: string, done: number, total: number) => void;
  /** Something that was adjusted or ignored, which the editor should know. */
  onNote?: (note: string) => void;
}

export class Findings {
  private readonly problems = new Set<string>();
  private readonly notes = new Set<string>();

  constructor(
    readonly folder: string,
    readonly options: ImportOptions
  ) {}

  problem(text: string): void {
    this.problems.add(text);
  }

  note(text: string): void {
    if (!this.notes.has(text)) this.options.onNote?.(text);
    this.notes.add(text);
  }

  /** Runs `work`. If it finds `file` at fault, records that and gives nothing. */
  async about<T>(file: string, work: () => Promise<T>): Promise<T | undefined> {
    try {
      return await work();
    } catch (error) {
      if (!(error instanceof FileProblem)) throw error;
      this.problem(`${file} ${error.message}.`);
      return undefined;
    }
  }

  /** Gives `value` back, unless there were problems: only they can leave it missing. */
  settle<T>(value: T | undefined): T {
    if (this.problems.size === 0 && value !== undefined) return value;
    throw new FolderError(this.folder, [...this.problems]);
  }
}
