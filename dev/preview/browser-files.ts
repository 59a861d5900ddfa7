import { MemoryFileSharer } from '../fakes/MemoryFileSharer';

/** Stands in for the share sheet with a download. */
export class DownloadFileSharer extends MemoryFileSharer {
  override async shareCsvFile(uri: string): Promise<void> {
    await super.shareCsvFile(uri);
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([this.temporaryFiles.get(uri) ?? '']));
    link.download = uri;
    link.click();
  }
}

export function pickJsonFile(onPick: (file: File) => void): void {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = '.json';
  input.onchange = () => {
    if (input.files?.length) onPick(input.files[0]);
  };
  input.click();
}
