import { Linking } from 'react-native';
import { create } from 'zustand';
import { API_ORIGIN } from './api/address';

/** An app path that is waiting for the navigator, which may not exist yet on a cold start. */
export const useWantedPath = create<{ path?: string }>(() => ({}));

/** Opens an app path such as `/posts/<id>`. */
export function openPath(path: string): void {
  useWantedPath.setState({ path });
}

/** The address of an app path that anyone can open in a browser. */
export function shareableLink(path: string): string {
  return API_ORIGIN + path;
}

/** Opens a web page outside the app. Any other kind of address is ignored. */
export function openWebLink(address: string): void {
  if (/^https?:\/\//i.test(address)) void Linking.openURL(address);
}

/** Opens the dialler on a number as someone typed it. */
export async function dial(number: string): Promise<void> {
  await Linking.openURL(`tel:${number.replace(/[^\d+]/g, '')}`);
}
