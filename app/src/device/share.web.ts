import type {SharedFile, ShareOutcome} from './share.types';

export const shareText = (message: string): Promise<ShareOutcome> =>
  navigator.clipboard.writeText(message).then(
    () => 'copied',
    () => 'failed',
  );

export async function shareFile({name, mime, content}: SharedFile): Promise<ShareOutcome> {
  const href = URL.createObjectURL(new Blob([content.slice()], {type: mime}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  URL.revokeObjectURL(href);
  return 'offered';
}
