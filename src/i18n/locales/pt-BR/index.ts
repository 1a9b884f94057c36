import type {Translations} from '../en';
import {appLock} from './appLock';
import {backup} from './backup';
import {bulletins} from './bulletins';
import {common} from './common';
import {dashboard} from './dashboard';
import {fileExport} from './fileExport';
import {fileImport} from './fileImport';
import {forms} from './forms';
import {home} from './home';
import {labResults} from './labResults';
import {location} from './location';
import {ovitraps} from './ovitraps';
import {properties} from './properties';
import {settings} from './settings';
import {setup} from './setup';
import {spreadsheets} from './spreadsheets';
import {terms} from './terms';
import {visits} from './visits';
import {workDays} from './workDays';

export const ptBR: Translations = {
  appLock,
  backup,
  bulletins,
  common,
  dashboard,
  fileExport,
  fileImport,
  forms,
  home,
  labResults,
  location,
  ovitraps,
  properties,
  settings,
  setup,
  spreadsheets,
  terms,
  visits,
  workDays,
};
