import type { Delivery } from '../../../outbox/outbox';

export const DeliveryStatus = ({ delivery }: { delivery: Delivery }) => {
  switch (delivery.state) {
    case 'queued':
      return <span class="delivery queued">Not ashore yet</span>;
    case 'delivered':
      return <span class="delivery delivered">Received ashore</span>;
    case 'rejected':
      return <span class="delivery error">Refused ashore: {delivery.reason}</span>;
  }
};
