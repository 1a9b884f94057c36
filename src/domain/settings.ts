import {z} from 'zod';
import {MAX_CYCLE} from '../config/limits';
import {encodeMessage} from '../i18n/messages';
import type {Language} from './codes';
import {createIntegerSchema, optionalTextSchema, requiredTextSchema} from './fieldSchemas';
import type {Settings} from './records';

const STATE_CODES =
  'AC AL AM AP BA CE DF ES GO MA MG MS MT PA PB PE PI PR RJ RN RO RR RS SC SE SP TO'.split(' ');

export const identificationSchema = z.object({
  municipality: requiredTextSchema,
  agentName: requiredTextSchema,
  agentCode: optionalTextSchema,
  defaultCycle: createIntegerSchema(1, MAX_CYCLE),
});

/** Settings also takes the state, which first-run setup leaves out. */
export const fullIdentificationSchema = identificationSchema.extend({
  stateCode: z
    .string()
    .trim()
    .toUpperCase()
    .transform(text => text || null)
    .pipe(z.enum(STATE_CODES, encodeMessage('settings.identification.unknownState')).nullable()),
});

export type FullIdentificationFormValues = z.input<typeof fullIdentificationSchema>;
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
    pendingPinDelayMs: 0,
  };
}
