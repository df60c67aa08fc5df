import type { ServerNotification } from '@rare/core/contract/notifications';
import type { PastReminder } from '../../../lib/reminders/history';

export type CenterItem = PastReminder | ServerNotification;

const momentOf = (item: CenterItem): number =>
  'at' in item ? item.at : Date.parse(item.createdAt);

/** Newest first. While the server has more pages, older reminders wait, so that no row moves. */
export function mergeByTime(
  reminders: PastReminder[],
  fromServer: ServerNotification[],
  serverHasMore: boolean,
): CenterItem[] {
  const last = fromServer[fromServer.length - 1];
  const oldest = serverHasMore && last ? momentOf(last) : -Infinity;
  return [...reminders.filter(({ at }) => at >= oldest), ...fromServer].sort(
    (a, b) => momentOf(b) - momentOf(a),
  );
}
