import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { usePreferences } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useLoad } from '../../hooks/useLoad';
import { useStores } from '../../hooks/useStores';
import { buildThreadItems } from './threadItems';

/** Loads a vessel's thread, and marks its messages as read while the screen is focused. */
export const useThread = (vesselId: string) => {
  const { chat, chatOutbox, connection, notifications } = useStores();
  const { loadNewestMessages, loadOlderMessages, markRead } = chat.getState();
  const { timeMode } = usePreferences();
  const isLive = useStore(connection, state => state.isLive);
  const thread = useStore(chat, state => state.threads.get(vesselId));
  const unsentMessages = useStore(
    chatOutbox,
    useShallow(state => state.unsentMessages.filter(message => message.vesselId === vesselId)),
  );
  const [firstUnreadSeq] = useState(() =>
    thread && thread.lastSeq > thread.readSeq ? thread.readSeq + 1 : null,
  );
  const messages = thread?.messages;
  const newestSeq = messages?.at(-1)?.seq ?? 0;

  useFocusEffect(useCallback(() => markRead(vesselId, newestSeq), [markRead, vesselId, newestSeq]));
  useFocusEffect(
    useCallback(() => {
      // Without the live socket, as in the background, a new message does not appear here.
      notifications.setVisibleThread(isLive ? vesselId : null);
      return () => notifications.setVisibleThread(null);
    }, [notifications, vesselId, isLive]),
  );

  const items = useMemo(
    () => buildThreadItems({ messages: messages ?? [], unsentMessages, firstUnreadSeq }, timeMode),
    [messages, unsentMessages, firstUnreadSeq, timeMode],
  );
  const olderPage = useAction(() => loadOlderMessages(vesselId));
  const load = useCallback(() => loadNewestMessages(vesselId), [loadNewestMessages, vesselId]);

  return {
    ...useLoad(load),
    items,
    newestUnsentId: unsentMessages.at(-1)?.clientId,
    /** Null when the thread's first message is loaded. */
    olderPage: thread?.olderCursor ? olderPage : null,
  };
};
