import type { SystemSheets, TextFile } from '../../../src/services';

/** Records what the app hands to the system's sheets. */
export class FakeSystemSheets implements SystemSheets {
  readonly sharedFiles: TextFile[] = [];
  readonly sharedTexts: string[] = [];
  readonly printJobs: { jobName: string; html: string }[] = [];
  licenceViewCount = 0;

  shareFile(file: TextFile): Promise<void> {
    this.sharedFiles.push(file);
    return Promise.resolve();
  }

  shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
    return Promise.resolve();
  }

  printHtml(jobName: string, html: string): Promise<void> {
    this.printJobs.push({ jobName, html });
    return Promise.resolve();
  }

  showLicences(): void {
    this.licenceViewCount++;
  }
}
