import { useEffect, useEffectEvent, useRef } from 'react';
import { useApp } from '#context/AppContext';
import { kindNameOf } from '#domain/records/paths';
import {
  useNotificationActions,
  useUnreadNotifications,
} from '#hooks/notifications/useNotifications';
import { SCREENS, linkedPathOf } from './recordRoutes.js';

// A newer server may tell of a kind that this app has no screen for.
const leadsTo = (route, notification) =>
  notification.entity_id === route?.params?.id &&
  SCREENS[kindNameOf(linkedPathOf(notification))]?.detail === route?.name;

/**
 * Marks an item's notifications read when its screen comes to the front, also those that reach the
 * phone a moment later. What happens after that is still news: a job stays open in a pocket.
 */
export const useReadOnOpening = (navigation) => {
  const { clock, report } = useApp().services;
  const { markRead } = useNotificationActions();
  const unread = useUnreadNotifications();
  const opening = useRef(null);
  const marked = useRef(new Set());

  const markSeen = useEffectEvent(() => {
    const { route, at } = opening.current;
    const seen = unread.filter((each) => each.created_at <= at && leadsTo(route, each));
    for (const { id } of seen.filter((each) => !marked.current.has(each.id))) {
      marked.current.add(id);
      markRead(id).catch(report);
    }
  });
  const noteOpening = useEffectEvent(() => {
    // What the phone already holds came first, whatever its clock says.
    const at = Math.max(clock.now(), ...unread.map(({ created_at }) => created_at));
    opening.current = { route: navigation.getRootState()?.routes.at(-1), at };
    markSeen();
  });

  useEffect(() => {
    noteOpening();
    return navigation.addListener('state', () => noteOpening());
  }, [navigation]);
  useEffect(() => markSeen(), [unread]);
};
