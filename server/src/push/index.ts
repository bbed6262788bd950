export { APNS_TASK, completeDelivery, deleteDeliveries, listDeliveries } from './deliveryQueries';
export { countNotifiableMembers, deleteDevice } from './deviceQueries';
export { prepareDeliveries } from './prepareDeliveries';
export { createPushEndpoint } from './pushEndpoint';
export { createPushHandlers } from './pushRoutes';
export { queueAlertPushes, queueChatPushes } from './queuePushes';
