import type {Activity} from '../codes';

export const RISK_LEVELS = ['SATISFACTORY', 'ALERT', 'RISK'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

/** Only these activities set the risk level: treatment days take no samples and would dilute it. */
export const SURVEY_ACTIVITIES: readonly Activity[] = ['LI', 'LI_T', 'LIRAA'];

export const ALERT_THRESHOLD_PERCENT = 1;
export const RISK_THRESHOLD_PERCENT = 4;

/** `buildingInfestationIndex` is already rounded, so the level always agrees with the figure shown. */
export function getRiskLevel(buildingInfestationIndex: number): RiskLevel {
  if (buildingInfestationIndex >= RISK_THRESHOLD_PERCENT) {
    return 'RISK';
  }
  return buildingInfestationIndex >= ALERT_THRESHOLD_PERCENT ? 'ALERT' : 'SATISFACTORY';
}
