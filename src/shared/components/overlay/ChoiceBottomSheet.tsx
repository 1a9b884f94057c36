import type {ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {colors, sizes, spacing} from '../../../theme';
import {Icon} from '../ui/Icon';
import {ListRow} from '../ui/ListRow';
import type {SingleChoiceProps} from '../ui/Option';
import {Touchable} from '../ui/Touchable';
import {BottomSheet} from './BottomSheet';

interface ChoiceBottomSheetProps<Value> extends SingleChoiceProps<Value> {
  onClose(): void;
}

/** A list of options that closes when one is chosen. */
export function ChoiceBottomSheet<Value>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceBottomSheetProps<Value>): ReactElement {
  function selectValue(selectedValue: Value): void {
    onClose();
    onChange(selectedValue);
  }

  return (
    <BottomSheet title={label} onClose={onClose}>
      <ScrollView role="radiogroup" contentContainerStyle={styles.options}>
        {options.map(option => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={String(option.value)}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              onPress={() => selectValue(option.value)}
            >
              <ListRow
                title={option.label}
                description={option.description}
                trailing={
                  <Icon
                    name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
                    size={sizes.largeIcon}
                    color={isSelected ? colors.primary : colors.inputBorder}
                  />
                }
              />
            </Touchable>
          );
        })}
      </ScrollView>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  options: {paddingBottom: spacing.md},
});
