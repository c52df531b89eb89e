import type { OutgoingFile, Sharing } from './platform';

async function download({ name, mime, bytes }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mime }));
  link.download = name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}

export const sharing: Sharing = {
  openLink: async (url) => location.assign(url),
  downloadLink: async (href) => Object.assign(document.createElement('a'), { href, download: '' }).click(),
  download,
  async shareLink(url) {
    if (!navigator.share) return navigator.clipboard.writeText(url).then(() => 'copied');
    // Closing the sheet rejects.
    await navigator.share({ url }).catch(() => undefined);
    return 'shared';
  },
  async share(file) {
    const files = [new File([file.bytes], file.name, { type: file.mime })];
    if (!navigator.canShare?.({ files })) return download(file);
    // Browsers also refuse to share when fetching the file took long after the tap.
    await navigator
      .share({ files })
      .catch((error: Error) => (error.name === 'AbortError' ? undefined : download(file)));
  },
};
