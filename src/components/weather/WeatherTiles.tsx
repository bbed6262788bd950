import {
  formatDirection,
  formatHeight,
  formatSpeed,
  type SpeedUnit,
  type WeatherSample,
} from '@headland/contract';
import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import AudioWaveform from 'lucide-react-native/icons/audio-waveform';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import WavesHorizontal from 'lucide-react-native/icons/waves-horizontal';
import Wind from 'lucide-react-native/icons/wind';
import { StyleSheet, View } from 'react-native';
import { colors, layout, sizes, spacing, type ColorName } from '../../styles';
import { formatBeaufort, formatCompassPoint } from '../../utils/weather';
import { AppText, Card } from '../common';

interface WeatherTileProps {
  title: string;
  icon: LucideIcon;
  color: ColorName;
  value: string;
  footnotes: (string | null)[];
  /** Where the air or water moves to, north up. */
  flowDeg?: number | null;
}

const WeatherTile = ({
  title,
  icon: Icon,
  color,
  value,
  footnotes,
  flowDeg = null,
}: WeatherTileProps) => (
  <Card accessible style={[styles.tile, { borderLeftColor: colors[color] }]}>
    <View style={layout.row}>
      <Icon size={sizes.smallIcon} color={colors[color]} />
      <AppText variant="label" style={styles.title}>
        {title}
      </AppText>
      {flowDeg !== null && (
        <View testID={`${title}-arrow`} style={{ transform: [{ rotate: `${flowDeg}deg` }] }}>
          <ArrowUp size={sizes.smallIcon} strokeWidth={2.5} color={colors.ink} />
        </View>
      )}
    </View>
    <AppText variant="title" color={color}>
      {value}
    </AppText>
    {footnotes
      .filter(footnote => footnote !== null)
      .map(footnote => (
        <AppText key={footnote} variant="caption" color="muted">
          {footnote}
        </AppText>
      ))}
  </Card>
);

const formatNamedDirection = (degrees: number | null): string =>
  formatDirection(degrees) + (degrees === null ? '' : ` ${formatCompassPoint(degrees)}`);

interface WeatherTilesProps {
  sample: WeatherSample;
  speedUnit: SpeedUnit;
}

export const WeatherTiles = ({ sample, speedUnit }: WeatherTilesProps) => (
  <View style={styles.grid}>
    <WeatherTile
      title="Wind"
      icon={Wind}
      color="primary"
      value={formatSpeed(sample.windKn, speedUnit)}
      flowDeg={sample.windDirDeg === null ? null : (sample.windDirDeg + 180) % 360}
      footnotes={[
        `From ${formatNamedDirection(sample.windDirDeg)}`,
        sample.windKn === null ? null : formatBeaufort(sample.windKn),
      ]}
    />
    <WeatherTile
      title="Current"
      icon={ChevronsRight}
      color="primary"
      value={formatSpeed(sample.currentKn, speedUnit)}
      flowDeg={sample.currentDirDeg}
      footnotes={[`Sets to ${formatNamedDirection(sample.currentDirDeg)}`]}
    />
    <WeatherTile
      title="Waves"
      icon={WavesHorizontal}
      color="secondary"
      value={formatHeight(sample.waveM)}
      footnotes={[sample.waveM === null ? 'Not reported' : 'Height']}
    />
    <WeatherTile
      title="Swell"
      icon={AudioWaveform}
      color="secondary"
      value={formatHeight(sample.swellM)}
      footnotes={[sample.swellM === null ? 'Not reported' : 'Height']}
    />
  </View>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '45%',
    gap: spacing.xxs,
    padding: spacing.sm,
    borderLeftWidth: sizes.stripe,
  },
  title: { flex: 1 },
});
