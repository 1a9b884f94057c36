import type {ReactElement} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {colors, type Tone} from '../../../theme';
import type {IconName} from './Icon';
import {ListRow} from './ListRow';
import {Touchable} from './Touchable';

const TRACK_COLORS = {false: colors.inputBorder, true: colors.primary};

interface SwitchRowProps {
  title: string;
  description: string;
  icon: IconName;
  tone: Tone;
  isChecked: boolean;
  onChange(isChecked: boolean): void;
}

/** The whole row is the control. The native switch only shows its state. */
export function SwitchRow({isChecked, onChange, ...rowProps}: SwitchRowProps): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={rowProps.title}
      aria-checked={isChecked}
      accessibilityHint={rowProps.description}
      onPress={() => onChange(!isChecked)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View aria-hidden style={styles.indicator}>
            <Switch value={isChecked} trackColor={TRACK_COLORS} thumbColor={colors.surface} />
          </View>
        }
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {pointerEvents: 'none'},
});
