import type { FileSharer } from '@/services/dependencies';

export interface SharedFile {
  fileName: string;
  text: string;
}

export class MemoryFileSharer implements FileSharer {
  readonly temporaryFiles = new Map<string, string>();
  readonly sharedFiles: SharedFile[] = [];

  async writeTemporaryFile(fileName: string, text: string): Promise<string> {
    this.temporaryFiles.set(fileName, text);
    return fileName;
  }

  async shareCsvFile(uri: string): Promise<void> {
    const text = this.temporaryFiles.get(uri);
    if (text === undefined) throw new Error(`No temporary file has the uri "${uri}"`);
    this.sharedFiles.push({ fileName: uri, text });
  }

  async deleteTemporaryFiles(): Promise<void> {
    this.temporaryFiles.clear();
  }
}
