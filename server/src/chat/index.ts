export { createChatHandlers } from './chatRoutes';
export { findMessage, listMessagesInRange, listUndeliveredMessages } from './messageQueries';
export { confirmDelivery, storeShipMessage, storeShoreMessage } from './messages';
