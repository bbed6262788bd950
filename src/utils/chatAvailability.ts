export const NO_CHAT_UNIT_REASON = 'This vessel has no chat-capable unit.';

interface ChatConditions {
  chatCapable: boolean;
  isOffline: boolean;
  isLive: boolean;
}

/** Returns why a message cannot be sent now, or null if it can. */
export const getChatBlockReason = ({ chatCapable, isOffline, isLive }: ChatConditions) => {
  if (!chatCapable) {
    return NO_CHAT_UNIT_REASON;
  }
  if (isOffline) {
    return 'Chat is unavailable while offline. Your draft is kept.';
  }
  return isLive ? null : 'Reconnecting. Chat is unavailable for a moment.';
};
