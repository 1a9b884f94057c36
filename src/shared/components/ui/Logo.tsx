import type {ReactElement} from 'react';
import Svg, {G, Path} from 'react-native-svg';
import {colors} from '../../../theme';

interface LogoProps {
  size: number;
}

/** The white sample tube of `assets/icons/logo.svg`, for use on the hero colour. */
export function Logo({size}: LogoProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <G transform="rotate(18 32 32)" fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M22 26h20v21a10 10 0 0 1-20 0z" fill={colors.inverseText} />
        <Path
          d="M22 11v36a10 10 0 0 0 20 0V11M18 9h28"
          stroke={colors.inverseText}
          strokeWidth={4}
        />
        <Path d="M32 32c5 3-5 7 0 11 2 2 1 4-1 6" stroke={colors.hero} strokeWidth={3} />
      </G>
    </Svg>
  );
}
