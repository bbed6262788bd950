import type { BridgeAlert, BridgeState } from '../../bridgeState';
import { AlertList } from '../components/AlertList';
import { DialogButton } from '../components/DialogButton';
import { Field } from '../components/Field';
import { Notice } from '../components/Notice';
import { Section } from '../components/Section';
import { submitCommand, type FieldReader } from '../hooks/useForm';

const EMERGENCY_KINDS = [
  'Fire',
  'Flooding',
  'Collision',
  'Grounding',
  'Person overboard',
  'Medical',
  'Piracy',
  'Loss of power',
];

interface EmergencySectionProps {
  emergencies: BridgeAlert[];
  link: BridgeState['link'];
}

const raiseEmergency = (getField: FieldReader): Promise<void> => {
  const text = [getField('kind'), getField('text').trim()].filter(Boolean).join(': ');
  return submitCommand('raiseEmergency', { text });
};

export const EmergencySection = ({ emergencies, link }: EmergencySectionProps) => (
  <Section title="Emergency" id="emergency">
    {emergencies.length > 0 && <AlertList alerts={emergencies} />}
    {link.state !== 'connected' && (
      <Notice tone="warning">
        Shore cannot be reached. Emergencies and messages are kept, and go first when the link
        returns.
      </Notice>
    )}
    <DialogButton
      isAlarm
      label="Raise emergency"
      title="Raise an emergency?"
      confirmLabel="Send emergency"
      onConfirm={raiseEmergency}
      renderContent={errors => (
        <>
          <p>This sounds the phones of the shore staff, day or night.</p>
          <fieldset class="chips">
            <legend>What has happened?</legend>
            {EMERGENCY_KINDS.map(kind => (
              <label key={kind} class="chip">
                <input type="radio" name="kind" value={kind} />
                <span>{kind}</span>
              </label>
            ))}
          </fieldset>
          <Field label="Details (optional)" name="text" errors={errors} />
        </>
      )}
    />
    <p class="caption">Alerts your company only. It is not a GMDSS distress call.</p>
  </Section>
);
