import type { Transaction } from '../store/store';
import type { Table } from '../store/table';
import type { ListedFile } from './directoryListing';

interface ImportedFile extends ListedFile {
  isMissing: boolean;
}

/**
 * Remembers imported files, since importing one again would undo an arrival. It outlasts a restart
 * and a network share that is unmounted for a while.
 */
export class ImportHistory {
  constructor(private readonly importedFiles: Table<ImportedFile>) {}

  /** A file that the crew removes and copies back keeps its signature, but gets a new `ctimeMs`. */
  hasFile({ fileName, signature, ctimeMs }: ListedFile): boolean {
    const imported = this.importedFiles.get(fileName);
    return (
      imported?.signature === signature && (!imported.isMissing || imported.ctimeMs === ctimeMs)
    );
  }

  addFile(transaction: Transaction, file: ListedFile): void {
    this.importedFiles.edit(transaction).set(file.fileName, { ...file, isMissing: false });
  }

  /** Records which imported files are missing from `listing`, and the `ctimeMs` of the others. */
  recordListing(transaction: Transaction, listing: ReadonlyMap<string, ListedFile>): void {
    for (const imported of this.importedFiles.listValues()) {
      const { fileName, isMissing, ctimeMs } = imported;
      const file = listing.get(fileName);
      if (!file && !isMissing) {
        this.importedFiles.edit(transaction).set(fileName, { ...imported, isMissing: true });
      } else if (file && this.hasFile(file) && (isMissing || file.ctimeMs !== ctimeMs)) {
        this.addFile(transaction, file);
      }
    }
  }
}
