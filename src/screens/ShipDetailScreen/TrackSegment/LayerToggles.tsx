import LandPlot from 'lucide-react-native/icons/land-plot';
import Navigation from 'lucide-react-native/icons/navigation-2';
import Route from 'lucide-react-native/icons/route';
import Spline from 'lucide-react-native/icons/spline';
import { View } from 'react-native';
import { MapToggle } from '../../../components/map';
import { layout } from '../../../styles';

const LAYERS = [
  { name: 'track', icon: Spline, caption: 'Track', label: 'Own track' },
  { name: 'ais', icon: Navigation, caption: 'AIS', label: 'AIS targets' },
  { name: 'route', icon: Route, caption: 'Route', label: 'Planned route' },
  { name: 'chart', icon: LandPlot, caption: 'Chart', label: 'User chart' },
] as const;

export type LayerName = (typeof LAYERS)[number]['name'];
export type LayerVisibility = Record<LayerName, boolean>;

interface LayerTogglesProps {
  visibility: LayerVisibility;
  onToggle: (name: LayerName) => void;
}

export const LayerToggles = ({ visibility, onToggle }: LayerTogglesProps) => (
  <View role="group" aria-label="Map layers" style={layout.row}>
    {LAYERS.map(({ name, ...appearance }) => (
      <MapToggle
        key={name}
        {...appearance}
        isOn={visibility[name]}
        onPress={() => onToggle(name)}
      />
    ))}
  </View>
);
