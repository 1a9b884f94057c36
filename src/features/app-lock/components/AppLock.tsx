import {useState, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {FeedbackHost} from '../../../shared/components/overlay/FeedbackHost';
import {AppStoresContext} from '../../../shared/hooks/useAppStores';
import {useServices} from '../../../shared/hooks/useServices';
import {createAppStores} from '../../../shared/stores/appStores';
import {useAppLock} from '../hooks/useAppLock';
import {LockScreen} from '../screens/LockScreen';

interface AppLockProps {
  children: ReactNode;
}

/** Covers `children` while the app is locked. They stay mounted, so no input is lost. */
export function AppLock({children}: AppLockProps): ReactElement {
  const services = useServices();
  const {isLocked, unlockApp} = useAppLock();
  // Separate stores keep the covered screen's dialogs under the lock, and the lock's above it.
  const [lockStores] = useState(() => createAppStores(services));

  return (
    <View style={styles.fill}>
      <View aria-hidden={isLocked} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {isLocked && (
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <AppStoresContext value={lockStores}>
            <FeedbackHost>
              <LockScreen onUnlock={unlockApp} />
            </FeedbackHost>
          </AppStoresContext>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
