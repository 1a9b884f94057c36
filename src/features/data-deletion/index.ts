export {BackupOffer} from './components/BackupOffer';
export {DataDeletionDialog} from './components/DataDeletionDialog';
