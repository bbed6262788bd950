import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { SECOND_MS } from '@headland/contract';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import { waitForTask } from '../delays';
import { getErrorMessage } from '../errors';
import type { Store, Transaction } from '../store/store';
import { listFiles, type ListedFile } from './directoryListing';
import { readVoyageFile } from './fileContent';
import type { ImportHistory } from './importHistory';
import { parseRoute } from './rtz';
import { parseUserChart } from './userChart';
import type { VoyageService } from './voyageService';
import { applyRoute } from './voyageState';

export interface FileRefusal {
  fileName: string;
  reason: string;
}

interface VoyageDirectoryDependencies {
  directory: string;
  fallbackLimitM: number;
  store: Store;
  voyage: VoyageService;
  importHistory: ImportHistory;
  shipClock: Clock;
  logger: Logger;
}

const SCAN_TIMEOUT_MS = 3 * SECOND_MS;

/** An error of the operating system, such as a locked file, may pass without the file changing. */
const isSystemError = (error: unknown): boolean =>
  typeof error === 'object' && error !== null && 'syscall' in error;

/**
 * Imports the routes and user charts that are saved in one directory. The last good file of each
 * kind is in force. The directory is polled, since a network share sends no change events.
 */
export class VoyageDirectory {
  /** The files of the last completed scan, by name. */
  private listing = new Map<string, ListedFile>();
  /** A refusal with a null signature is retried at each scan. */
  private readonly refusals = new Map<string, { signature: string | null; reason: string }>();
  private isScanning = false;

  constructor(private readonly dependencies: VoyageDirectoryDependencies) {}

  get path(): string {
    return this.dependencies.directory;
  }

  listRefusals(): FileRefusal[] {
    return [...this.refusals].map(([fileName, { reason }]) => ({ fileName, reason }));
  }

  /**
   * Imports each new file that has not changed since the previous scan, or at once if `isInitial`.
   * A network share that hangs must not stop the ship's alerts, so a slow scan is left running.
   */
  async scanFiles({ isInitial = false } = {}): Promise<void> {
    if (this.isScanning) {
      return;
    }
    this.isScanning = true;
    const scan = this.runScan(isInitial).finally(() => (this.isScanning = false));
    if (!(await waitForTask(scan, SCAN_TIMEOUT_MS))) {
      this.refuseFile(this.path, null, new Error('The directory does not answer'));
    }
  }

  private async runScan(isInitial: boolean): Promise<void> {
    const { directory, store, importHistory, logger } = this.dependencies;
    if (isInitial) {
      await mkdir(directory, { recursive: true }).catch((error: unknown) =>
        logger.warn(`Cannot create the voyage directory: ${getErrorMessage(error)}`),
      );
    }
    const files = await listFiles(directory).catch((error: unknown) => {
      this.refuseFile(directory, null, error);
      return null;
    });
    if (!files) {
      return;
    }
    for (const file of files) {
      const { fileName, signature } = file;
      const isSettled = isInitial || this.listing.get(fileName)?.signature === signature;
      const isKnown =
        importHistory.hasFile(file) || this.refusals.get(fileName)?.signature === signature;
      if (isSettled && !isKnown) {
        await this.importFile(file);
      }
    }
    this.listing = new Map(files.map(file => [file.fileName, file]));
    await store.runTransaction(transaction =>
      importHistory.recordListing(transaction, this.listing),
    );
    this.removeStaleRefusals();
  }

  private async importFile(file: ListedFile): Promise<void> {
    const { store, importHistory, logger } = this.dependencies;
    try {
      const applyContent = await this.readFile(file.fileName);
      await store.runTransaction(transaction => {
        applyContent(transaction);
        importHistory.addFile(transaction, file);
      });
      this.refusals.delete(file.fileName);
      logger.info(`Imported ${file.fileName}`);
    } catch (error) {
      this.refuseFile(file.fileName, file.signature, error);
    }
  }

  /** Parses a file, and returns the function that puts its content in force. */
  private async readFile(fileName: string): Promise<(transaction: Transaction) => void> {
    const { directory, fallbackLimitM, voyage, shipClock } = this.dependencies;
    const filePath = path.join(directory, fileName);
    if (/\.rtzp?$/i.test(fileName)) {
      const route = parseRoute(await readVoyageFile(filePath), fallbackLimitM);
      return transaction =>
        voyage.updateState(transaction, shipClock(), state => applyRoute(state, route));
    }
    if (/\.(geo)?json$/i.test(fileName)) {
      const objects = parseUserChart(await readVoyageFile(filePath));
      return transaction => voyage.replaceChart(transaction, objects, shipClock());
    }
    throw new Error('Expected a route (.rtz, .rtzp) or a user chart (.geojson, .json)');
  }

  private refuseFile(fileName: string, signature: string | null, error: unknown): void {
    const reason = getErrorMessage(error);
    if (this.refusals.get(fileName)?.reason !== reason) {
      this.dependencies.logger.warn(`Refused ${fileName}: ${reason}`);
    }
    this.refusals.set(fileName, { signature: isSystemError(error) ? null : signature, reason });
  }

  private removeStaleRefusals(): void {
    for (const fileName of this.refusals.keys()) {
      if (!this.listing.has(fileName)) {
        this.refusals.delete(fileName);
      }
    }
  }
}
