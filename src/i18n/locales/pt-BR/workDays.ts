import type {Translations} from '../en';

export const workDays: Translations['workDays'] = {
  title: 'Dia de trabalho',
  form: {
    editTitle: 'Editar dia de trabalho',
    open: 'Abrir dia de trabalho',
    saved: 'Dia de trabalho salvo',
    cycleYear: 'Ano do ciclo',
    dateOutOfRange: 'Escolha uma data de {{min}} a {{max}}.',
  },
  header: {
    title: 'Cabeçalho do boletim',
    hint: 'Opcional: código da localidade, zona, estrato',
    localityCode: 'Cód. da localidade',
    localityCategory: 'Categoria',
    zone: 'Zona',
    stratum: 'Estrato (LIRAa)',
    localityType: 'Tipo da localidade',
    localityTypes: {SEAT: 'Sede', OTHER: 'Outros'},
    isLocalityCompleted: 'Localidade concluída',
    yes: 'Sim',
    no: 'Não',
    blank: 'Em branco',
  },
  errors: {
    notFound: 'Este dia de trabalho foi excluído.',
  },
};
