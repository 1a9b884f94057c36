import type {ReactElement} from 'react';
import Svg, {Path} from 'react-native-svg';
import type {DepositCategory} from '../../../domain/codes';
import {colors, sizes} from '../../../theme';

/** The outlines of `assets/icons/deposit-*.svg`. */
const OUTLINES: Record<DepositCategory, string> = {
  A1: 'M3.5 6.5h17M5 6.5C6.5 4 9 3 12 3s5.5 1 7 3.5M5 6.5 6.5 15h11L19 6.5M8 15l-1.5 6M16 15l1.5 6M7.2 18.5h9.6',
  A2: 'M7 3h10c1.4 2.5 2 5.5 2 9s-.6 6.5-2 9H7c-1.4-2.5-2-5.5-2-9s.6-6.5 2-9zM5.4 8h13.2M5.4 16h13.2',
  B: 'M6.5 11h11l-1.5 8H8zM4 18.5l1.5 3h13l1.5-3M12 11V7M12 8C9 8 7.5 6.5 7.5 4 10.5 4 12 5.5 12 8zM12 6.5c0-2.5 1.5-4 4.5-4 0 2.5-1.5 4-4.5 4z',
  C: 'M6.5 3.5h11a3 3 0 0 1 3 3v11a3 3 0 0 1-3 3h-11a3 3 0 0 1-3-3v-11a3 3 0 0 1 3-3zM8 9v6M12 7.5v9M16 9v6',
  D1: 'M3 12a9 9 0 1 0 18 0 9 9 0 1 0-18 0zM8 12a4 4 0 1 0 8 0 4 4 0 1 0-8 0zM12 3v2M12 19v2M3 12h2M19 12h2M5.6 5.6 7 7M17 17l1.4 1.4M5.6 18.4 7 17M17 7l1.4-1.4',
  D2: 'M6 3h3v3l2.5 3.5V21h-8V9.5L6 6zM3.5 13h8M3.5 17h8M14.5 11h6v10h-6zM14.5 11l5-3',
  E: 'M12 21C9 15 9.5 8 12 3c2.5 5 3 12 0 18zM12 21C6.5 19.5 3.5 14.5 3 9c3 1 5.5 3 7 5.5M12 21c5.5-1.5 8.5-6.5 9-12-3 1-5.5 3-7 5.5',
};

interface DepositIconProps {
  category: DepositCategory;
}

export function DepositIcon({category}: DepositIconProps): ReactElement {
  return (
    <Svg width={sizes.largeIcon} height={sizes.largeIcon} viewBox="0 0 24 24" aria-hidden>
      <Path
        d={OUTLINES[category]}
        fill="none"
        stroke={colors.text}
        strokeWidth={1.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
