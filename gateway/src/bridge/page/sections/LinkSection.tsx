import { UNKNOWN_VALUE } from '@headland/contract';
import type { InputStatus } from '../../../inputs/inputReader';
import type { BridgeState } from '../../bridgeState';
import { Badge, type BadgeProps } from '../components/Badge';
import { Notice } from '../components/Notice';
import { Readouts } from '../components/Readouts';
import { Section } from '../components/Section';
import { formatCount, formatDateTime, formatDiscardedKinds, formatInteger } from '../format';

const INPUT_BADGES: Record<InputStatus['state'], BadgeProps> = {
  receiving: { tone: 'good', label: 'Receiving' },
  silent: { tone: 'caution', label: 'Silent' },
  disconnected: { tone: 'warning', label: 'Disconnected' },
  ended: { tone: 'neutral', label: 'Ended' },
};

const InputRow = ({ input }: { input: InputStatus }) => (
  <li class="row">
    <div class="details">
      <p class="strong">{input.name}</p>
      <p class="caption">
        {formatCount(input.validSentenceCount, 'sentence')}
        {input.corruptSentenceCount > 0 &&
          `, ${formatInteger(input.corruptSentenceCount)} with a bad checksum`}
      </p>
      {input.error && <p class="caption">{input.error}</p>}
    </div>
    <Badge {...INPUT_BADGES[input.state]} />
  </li>
);

const DiscardNotice = ({ discards }: Pick<BridgeState['link'], 'discards'>) => {
  // A reason starts with the name of the record's field, which means nothing to the crew.
  const reasons = new Set(discards.map(({ reason }) => reason.replace(/^\w+: /, '')));
  return (
    <Notice tone="alarm">
      Shore is refusing the ship’s {formatDiscardedKinds(discards)}: “{[...reasons].join('; ')}”.
      Check that the GNSS receiver and this computer have the right UTC time.
    </Notice>
  );
};

export const LinkSection = ({ link, inputs }: Pick<BridgeState, 'link' | 'inputs'>) => (
  <>
    <Section title="Shore link" id="link">
      {link.discards.length > 0 && <DiscardNotice discards={link.discards} />}
      {link.state === 'keyRefused' && (
        <Notice tone="alarm">
          Shore does not accept this gateway’s key. Ask your fleet administrator for a new one.
          Everything is kept until then.
        </Notice>
      )}
      {link.state === 'disconnected' && (
        <Notice tone="warning">Trying again. Last error: {link.error}</Notice>
      )}
      {link.shedCount > 0 && (
        <Notice tone="warning">
          Storage ran full, which cost {formatCount(link.shedCount, 'old report')}. Alerts and
          messages are never dropped.
        </Notice>
      )}
      <Readouts
        rows={{
          'Last delivery': link.lastAckAt ? formatDateTime(link.lastAckAt) : UNKNOWN_VALUE,
          'Waiting to send': formatCount(link.queuedCount, 'report'),
        }}
      />
    </Section>
    <Section title="Inputs">
      <ul class="rows">
        {inputs.map(input => (
          <InputRow key={input.name} input={input} />
        ))}
      </ul>
    </Section>
  </>
);
