import {z} from 'zod';
import {MAX_CYCLE} from '../config/limits';
import type {Language} from './codes';
import {createIntegerSchema, optionalTextSchema, requiredTextSchema} from './fieldSchemas';
import type {Settings} from './records';

export const identificationSchema = z.object({
  municipality: requiredTextSchema,
  agentName: requiredTextSchema,
  agentCode: optionalTextSchema,
  defaultCycle: createIntegerSchema(1, MAX_CYCLE),
});

export type IdentificationFormValues = z.input<typeof identificationSchema>;
export type Identification = z.output<typeof identificationSchema>;

export function createInitialSettings(
  identification: Identification,
  language: Language,
): Settings {
  return {
    ...identification,
    language,
    stateCode: null,
    isBaseMapEnabled: false,
    hasSeenLocationReason: false,
    lastBackupAt: null,
    lastOpenedWorkDayId: null,
    pinHash: null,
    failedPinAttemptCount: 0,
    lastFailedPinAttemptAt: null,
  };
}
