import type {Database} from '../../../database/tables';
import type {LocalDate} from '../../../domain/dates';
import type {Settings} from '../../../domain/records';
import type {FileSystem} from '../../../services/file-system/FileSystem';
import type {ProgressReporter} from '../../../shared/utils/progress';

export type SpreadsheetFormat = 'csv' | 'xlsx';

export interface ExportContext {
  database: Database;
  fileSystem: FileSystem;
  settings: Pick<Settings, 'language' | 'municipality' | 'agentName'>;
  today: LocalDate;
  reportProgress: ProgressReporter;
}
