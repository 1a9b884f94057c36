import {memo, type ReactElement} from 'react';
import {Circle} from 'react-native-maps';
import type {Coordinates} from '../../domain/records';

interface NativeMapCircleProps {
  center: Coordinates;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
  /** The Maps SDK draws shapes with an equal `zIndex` in no defined order. */
  zIndex: number;
}

/**
 * Android restores a circle's first options whenever it adds the circle again: after a reorder, and
 * on return from another screen. The `key` therefore replaces a circle whose options change.
 */
export const NativeMapCircle = memo(function NativeMapCircleContent({
  center: {latitude, longitude},
  radiusM,
  fillColor,
  strokeColor,
  zIndex,
}: NativeMapCircleProps): ReactElement {
  return (
    <Circle
      key={[latitude, longitude, radiusM, fillColor, zIndex].join()}
      center={{latitude, longitude}}
      radius={radiusM}
      fillColor={fillColor}
      strokeColor={strokeColor}
      zIndex={zIndex}
    />
  );
});
