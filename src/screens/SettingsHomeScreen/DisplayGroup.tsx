import type { SpeedUnit, TimeMode } from '@headland/contract';
import {
  AppText,
  FilterChips,
  MenuGroup,
  MenuRow,
  Notice,
  type Choice,
} from '../../components/common';
import { usePreferences } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useNowSelector } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { formatTime } from '../../utils/time';

const SPEED_UNITS: Choice<SpeedUnit>[] = [
  { value: 'kn', label: 'Knots' },
  { value: 'kmh', label: 'km/h' },
];

const TIME_MODES: Choice<TimeMode>[] = [
  { value: 'utc', label: 'UTC' },
  { value: 'local', label: 'Local' },
];

export const DisplayGroup = () => {
  const { speedUnit, timeMode } = usePreferences();
  const currentTime = useNowSelector(nowMs => formatTime(nowMs, timeMode));
  const update = useAction(useStores().account.getState().updatePreferences);

  return (
    <MenuGroup title="Units and time">
      <MenuRow
        label="Speed"
        trailing={
          <FilterChips
            label="Speed unit"
            choices={SPEED_UNITS}
            value={speedUnit}
            onChange={value => update.run({ speedUnit: value })}
          />
        }
      />
      <MenuRow label="Waves and swell" trailing={<AppText color="muted">Metres</AppText>} />
      <MenuRow
        label="Time"
        status={`Now ${currentTime}`}
        trailing={
          <FilterChips
            label="Time display"
            choices={TIME_MODES}
            value={timeMode}
            onChange={value => update.run({ timeMode: value })}
          />
        }
      />
      <Notice tone="error" message={update.error && `Not saved. ${update.error}`} />
    </MenuGroup>
  );
};
