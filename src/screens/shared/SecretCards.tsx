import { SecretCard } from '../../components/forms';
import { useStores } from '../../hooks/useStores';

export const OneTimePasswordCard = ({ password }: { password: string }) => {
  const { systemSheets } = useStores();
  return (
    <SecretCard
      title="One-time password"
      instructions="Give it to your colleague, who chooses a new one at first sign-in."
      secret={password}
      onShare={text => systemSheets.shareText(text)}
    />
  );
};

export const UnitKeyCard = ({ unitKey }: { unitKey: string }) => {
  const { systemSheets } = useStores();
  return (
    <SecretCard
      title="Unit key"
      instructions="Give it to whoever sets up the unit aboard."
      secret={unitKey}
      onShare={text => systemSheets.shareText(text)}
    />
  );
};
