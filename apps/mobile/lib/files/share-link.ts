import { Share } from 'react-native';
import { shareableLink } from '../links';

/** Passes on a link to an app path: the share sheet on a phone, the clipboard in a browser. */
export async function shareLink(path: string): Promise<void> {
  await Share.share({ message: shareableLink(path) });
}
