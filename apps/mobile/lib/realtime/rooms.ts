import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';

/** Called with no payload when events may have been missed, so that the caller refetches. */
export type ServerListener<Payload = unknown> = (payload?: Payload) => unknown;

interface Subscription {
  event: string;
  /** The member's own room, which the server joins for them, has no name here. */
  room?: string;
  listener: ServerListener<never>;
}

/** What the app listens for. The socket, which loads later and only for members, follows it. */
export const useSubscriptions = create<{ all: Subscription[] }>(() => ({ all: [] }));

function subscribe(subscription: Subscription): () => void {
  useSubscriptions.setState(({ all }) => ({ all: [...all, subscription] }));
  return () =>
    useSubscriptions.setState(({ all }) => ({ all: all.filter((one) => one !== subscription) }));
}

/** Hears an event sent to the member, and each new connection. Returns the way to stop. */
export function onServerEvent<Payload>(
  event: string,
  listener: ServerListener<Payload>,
): () => void {
  return subscribe({ event, listener });
}

/** Stays in a room such as `post:<id>` while mounted. Hears the event, and each (re)joining. */
export function useRoom<Payload>(
  room: string | undefined,
  event: string,
  listener: ServerListener<Payload>,
): void {
  const hear = useEffectEvent(listener);
  useEffect(() => {
    if (!room) return undefined;
    return subscribe({ room, event, listener: (payload?: Payload) => hear(payload) });
  }, [room, event]);
}
