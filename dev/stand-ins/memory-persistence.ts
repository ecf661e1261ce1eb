import type { Persistence } from '../../src/domain/services';

/** Keeps the stored data in memory. Pass one instance to two runtimes to simulate a restart. */
export class MemoryPersistence implements Persistence {
  isLoadFailing = false;
  /** Archiving is a write, so it fails too. */
  isSaveFailing = false;
  readonly archivedContents: string[] = [];

  constructor(public content: string | null = null) {}

  loadContent(): Promise<string | null> {
    if (this.isLoadFailing) return Promise.reject(new Error('loadContent: isLoadFailing is set'));
    return Promise.resolve(this.content);
  }

  saveContent(content: string): Promise<void> {
    if (this.isSaveFailing) return Promise.reject(new Error('saveContent: isSaveFailing is set'));
    this.content = content;
    return Promise.resolve();
  }

  archiveContent(): Promise<void> {
    if (this.isSaveFailing)
      return Promise.reject(new Error('archiveContent: isSaveFailing is set'));
    if (this.content !== null) this.archivedContents.push(this.content);
    this.content = null;
    return Promise.resolve();
  }
}
