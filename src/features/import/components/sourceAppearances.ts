import type {ImportSource} from '../../../domain/merge/ImportSource';
import type {IconName} from '../../../shared/components/ui/Icon';
import type {Tone} from '../../../theme';

export const SOURCE_APPEARANCES: Record<ImportSource['kind'], {icon: IconName; tone: Tone}> = {
  BACKUP: {icon: 'archive-outline', tone: 'info'},
  VISITS: {icon: 'clipboard-outline', tone: 'success'},
  PROPERTIES: {icon: 'home-outline', tone: 'warning'},
  OVITRAP_READINGS: {icon: 'egg-outline', tone: 'lab'},
};
