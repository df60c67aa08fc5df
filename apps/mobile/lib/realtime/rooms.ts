import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

/** Called with no payload when events may have been missed, so that the caller refetches. */
export type ServerListener<Payload = unknown> = (payload?: Payload) => unknown;

interface Subscription {
  events: string[];
  /** The member's own room, which the server joins for them, has no name here. */
  room?: string;
  listener: ServerListener<never>;
}

/** What the app listens for. The socket, which loads later, follows it. */
export const useSubscriptions = create<{ all: Subscription[] }>(() => ({ all: [] }));

function subscribe(subscription: Subscription): () => void {
  useSubscriptions.setState(({ all }) => ({ all: [...all, subscription] }));
  return () =>
    useSubscriptions.setState(({ all }) => ({ all: all.filter((one) => one !== subscription) }));
}

/** Hears an event sent to this member or guest, and each new connection. Returns the way to stop. */
export function onServerEvent<Payload>(
  event: string,
  listener: ServerListener<Payload>,
): () => void {
  return subscribe({ events: [event], listener });
}

/** Stays in a room such as `post:<id>` while mounted, and hears these events. */
export function useRoom(room: string, events: string[], listener: () => unknown): void {
  const hear = useEffectEvent(listener);
  const names = events.join();
  useEffect(
    () => subscribe({ room, events: names.split(','), listener: () => hear() }),
    [room, names],
  );
}
