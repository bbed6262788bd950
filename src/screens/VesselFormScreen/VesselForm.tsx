import {
  DEFAULT_SILENCE_LIMIT_HOURS,
  NewVesselSchema,
  SilenceLimitSchema,
  UnitTypeSchema,
  type NewVessel,
} from '@headland/contract';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { SwitchRow } from '../../components/common';
import { ChoiceField, DiscardGuard, FormBody, TextField } from '../../components/forms';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { UNIT_TYPE_LABELS } from '../../utils/roster';

const UNIT_CHOICES = UnitTypeSchema.options.map(value => ({
  value,
  label: UNIT_TYPE_LABELS[value],
}));

const VesselFormSchema = v.object({
  ...NewVesselSchema.entries,
  // The field holds the typed text, or null while the silence alert is off.
  silenceLimitHours: v.pipe(
    v.nullable(v.pipe(v.string(), v.normalize('NFKC'), v.transform(Number))),
    SilenceLimitSchema,
  ),
});

interface VesselFormProps {
  initialValues: NewVessel;
  submitLabel: string;
  onSubmit: (vessel: NewVessel) => Promise<unknown>;
}

export const VesselForm = ({ initialValues, submitLabel, onSubmit }: VesselFormProps) => {
  const form = useSchemaForm({
    schema: VesselFormSchema,
    defaultValues: {
      ...initialValues,
      silenceLimitHours: initialValues.silenceLimitHours?.toString() ?? null,
    },
    onSubmit,
    errorFields: { duplicateImo: 'imo' },
  });
  const { control } = form;
  const unitType = useController({ control, name: 'unitType' }).field;
  const chatCapable = useController({ control, name: 'chatCapable' }).field;
  const silenceLimit = useController({ control, name: 'silenceLimitHours' }).field;

  return (
    <FormBody submitLabel={submitLabel} form={form}>
      <TextField control={control} name="name" label="Name" autoCapitalize="words" />
      <TextField control={control} name="imo" label="IMO number" inputMode="numeric" />
      <TextField control={control} name="mmsi" label="MMSI" inputMode="numeric" />
      <ChoiceField
        label="Onboard unit"
        choices={UNIT_CHOICES}
        value={unitType.value}
        onChange={unitType.onChange}
      />
      <SwitchRow
        label="Chat-capable"
        status="The unit shows messages on the bridge"
        value={chatCapable.value === true}
        onChange={chatCapable.onChange}
      />
      <SwitchRow
        label="Alert when silent"
        status="Turn this off for a lay-up"
        value={silenceLimit.value !== null}
        onChange={isOn => silenceLimit.onChange(isOn ? String(DEFAULT_SILENCE_LIMIT_HOURS) : null)}
      />
      {silenceLimit.value !== null && (
        <TextField
          control={control}
          name="silenceLimitHours"
          label="Silence limit in hours"
          inputMode="numeric"
        />
      )}
      <DiscardGuard hasUnsavedInput={form.isDirty} />
    </FormBody>
  );
};
