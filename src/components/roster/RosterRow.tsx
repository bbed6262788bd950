import { View } from 'react-native';
import { layout } from '../../styles';
import { Badge, MenuRow, type BadgeFill } from '../common';

interface RosterRowProps {
  name: string;
  details: string;
  /** A null label leaves its badge out. */
  badges: { label: string | null; fill: BadgeFill }[];
  onPress: () => void;
}

/** A colleague or a vessel in an administrator's list. */
export const RosterRow = ({ name, details, badges, onPress }: RosterRowProps) => (
  <MenuRow label={name} status={details} onPress={onPress}>
    <View style={layout.wrappingRow}>
      {badges.map(({ label, fill }) => label && <Badge key={label} label={label} fill={fill} />)}
    </View>
  </MenuRow>
);
