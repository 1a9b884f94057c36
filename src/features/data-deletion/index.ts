export {BackupOffer} from './components/BackupOffer';
export {DataDeletionDialog} from './components/DataDeletionDialog';
export {DataDeletionContext} from './hooks/useDataDeletion';
