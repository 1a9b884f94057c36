import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useStore} from 'zustand';
import {spacing} from '../../../theme';
import {useAppStores} from '../../hooks/useAppStores';
import {ToastMessage} from './ToastMessage';

export function ToastStack(): ReactElement {
  const {toasts, dismissToast} = useStore(useAppStores().toastStore);
  return (
    <View style={styles.stack}>
      {toasts.map(toast => (
        <ToastMessage key={toast.id} toast={toast} onDismiss={dismissToast} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.md,
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
});
