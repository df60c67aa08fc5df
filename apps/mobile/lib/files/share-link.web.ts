import { shareableLink } from '../links';
import { copyText } from './copy-text';

export async function shareLink(path: string): Promise<void> {
  await copyText(shareableLink(path));
}
