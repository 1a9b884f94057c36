export {BackupReminder} from './components/BackupReminder';
export {BackupSection} from './components/BackupSection';
export {useBackupExport} from './hooks/useBackupExport';
export {DatabaseErrorScreen} from './screens/DatabaseErrorScreen';
