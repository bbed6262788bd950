import { DEFAULT_SILENCE_LIMIT_HOURS, type NewVessel } from '@headland/contract';
import { useState } from 'react';
import { Button, HeaderBand, Notice, ScrollPage } from '../../components/common';
import { useStores } from '../../hooks/useStores';
import type { ScreenProps } from '../../navigation/routes';
import { UnitKeyCard } from '../shared/SecretCards';
import { VesselForm } from './VesselForm';

const BLANK_VESSEL: NewVessel = {
  name: '',
  imo: '',
  mmsi: '',
  unitType: 'commUnit',
  chatCapable: true,
  silenceLimitHours: DEFAULT_SILENCE_LIMIT_HOURS,
};

export const AddVesselScreen = ({ navigation }: ScreenProps<'AddVessel'>) => {
  const { addVessel } = useStores().roster.getState();
  const [added, setAdded] = useState<{ name: string; unitKey: string } | null>(null);
  const goBack = () => navigation.goBack();

  const handleSubmit = async (vessel: NewVessel) => {
    const { unitKey } = await addVessel(vessel);
    setAdded({ name: vessel.name, unitKey });
  };

  return (
    <>
      <HeaderBand title="Add a vessel" onBack={goBack} />
      {added ? (
        <ScrollPage key="added">
          <Notice
            tone="success"
            message={`${added.name} is added.`}
            detail="It is assigned to you. Assign colleagues under Fleet Membership."
          />
          <UnitKeyCard unitKey={added.unitKey} />
          <Button label="Done" onPress={goBack} />
        </ScrollPage>
      ) : (
        <ScrollPage key="form">
          <VesselForm
            initialValues={BLANK_VESSEL}
            submitLabel="Add vessel"
            onSubmit={handleSubmit}
          />
        </ScrollPage>
      )}
    </>
  );
};
