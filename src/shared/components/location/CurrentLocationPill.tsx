import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {sizes, spacing} from '../../../theme';
import {useCurrentLocation} from '../../hooks/useCurrentLocation';
import {TonePill} from '../ui/TonePill';
import {Touchable} from '../ui/Touchable';
import {getLocationAppearance} from './locationAppearance';

interface CurrentLocationPillProps {
  onPress(): void;
}

/** The live GPS state, for a screen header. */
export function CurrentLocationPill({onPress}: CurrentLocationPillProps): ReactElement {
  const {t} = useTranslation();
  const {location, status} = useCurrentLocation();
  const {icon, tone, label, shortLabel} = getLocationAppearance(t, location, status);
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      <TonePill icon={icon} tone={tone} label={shortLabel} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {minHeight: sizes.touchHeight, justifyContent: 'center', paddingRight: spacing.md},
});
