import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Renders `html` with scripts disabled and opens the print dialog. */
  printHtml(jobName: string, html: string): Promise<void>;
}

export const getHtmlPrinterModule = (): Spec =>
  TurboModuleRegistry.getEnforcing<Spec>('HtmlPrinter');
