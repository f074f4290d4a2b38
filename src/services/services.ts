import type { FileExporter } from './fileExporter';

/** Everything outside the app that an entry point hands in. */
export interface Services {
  fileExporter: FileExporter;
}
