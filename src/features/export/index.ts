export {VisitExportButtons} from './components/VisitExportButtons';
export {useReadingExport} from './hooks/useReadingExport';
