import { formatHeight } from '@headland/contract';
import type { BridgeState } from '../../bridgeState';
import { Field } from '../components/Field';
import { Notice } from '../components/Notice';
import { Section } from '../components/Section';
import { formatDateTime } from '../format';
import { submitCommand, useForm } from '../hooks/useForm';

export const SeaStateSection = ({ seaState }: Pick<BridgeState, 'seaState'>) => {
  const { errors, formProps } = useForm(getField =>
    submitCommand('reportSeaState', { waveM: getField('waveM'), swellM: getField('swellM') }),
  );
  return (
    <Section title="Observed sea">
      <p class="muted" role="status">
        {seaState
          ? `Waves ${formatHeight(seaState.waveM)}, swell ${formatHeight(seaState.swellM)}, observed ${formatDateTime(seaState.at)}.`
          : 'Nothing reported in the last 4 hours.'}
      </p>
      <form class="stack" {...formProps}>
        <div class="pair">
          <Field label="Wave height (m)" name="waveM" kind="decimal" errors={errors} />
          <Field label="Swell height (m)" name="swellM" kind="decimal" errors={errors} />
        </div>
        {errors.form && <Notice tone="alarm">{errors.form}</Notice>}
        <button type="submit">Report sea state</button>
      </form>
    </Section>
  );
};
