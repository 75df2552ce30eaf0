import Svg, {Path} from 'react-native-svg';
import {LOGO} from '@field/core/logo';
import {colors} from '../../components/theme';

export const Logo = ({size}: {size: number}) => (
  <Svg aria-hidden width={size} height={size} viewBox={LOGO.viewBox}>
    <Path d={LOGO.leaves} fill={colors.signInButton} />
    <Path
      d={LOGO.stem}
      fill="none"
      stroke={colors.signInButton}
      strokeWidth={4}
      strokeLinecap="round"
    />
  </Svg>
);
