import Svg, { Path } from 'react-native-svg';
import { colors } from '../../../styles';

interface BrandMarkProps {
  size: number;
}

/** The lighthouse on its headland, for a blue ground. */
export const BrandMark = ({ size }: BrandMarkProps) => (
  <Svg aria-hidden width={size} height={size} viewBox="10 10 76 76">
    <Path
      fill={colors.caution}
      d="M45 25 L80 16 Q84 27 80 38 L45 29 Z M33.5 23.5 H42.5 V30.5 H33.5 Z"
    />
    <Path
      fill={colors.inverse}
      d="M31 22 L38 15 L45 22 Z M30.5 32 H45.5 V35 H43 L44 43 H32 L33 35 H30.5 Z M31.6 46 H44.4 L45.5 55 H30.5 Z M13 81 Q16 57 30 57 H54 L50 65 L52 69 L48.5 75 L50 81 Z"
    />
    <Path
      fill={colors.secondaryLight}
      d="M57 68 Q60 65 63 68 T69 68 T75 68 T81 68 V71.5 Q78 74.5 75 71.5 T69 71.5 T63 71.5 T57 71.5 Z M54 76 Q57 73 60 76 T66 76 T72 76 T78 76 V79.5 Q75 82.5 72 79.5 T66 79.5 T60 79.5 T54 79.5 Z"
    />
  </Svg>
);
