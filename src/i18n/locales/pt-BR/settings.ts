import type {Translations} from '../en';

export const settings: Translations['settings'] = {
  title: 'Configurações',
  identification: {
    title: 'Identificação',
    defaultCycle: 'Padrão dos próximos dias',
    stateCode: 'UF',
    unknownState: 'Digite a sigla do estado, como MG.',
    note: 'Estes dados saem no cabeçalho dos seus boletins.',
    saved: 'Identificação salva',
  },
  correction: {
    title: 'Corrigir também seus dias de trabalho?',
    message:
      'Os dias que você já registrou continuam com os dados anteriores. Deixe como estão se este aparelho passou para outro agente.',
    accept_one: 'Corrigir {{count}} dia',
    accept_other: 'Corrigir {{count, integer}} dias',
    decline: 'Deixar como estão',
  },
  preferences: {
    title: 'Preferências',
    streetMap: 'Mapa de ruas',
    streetMapDescription: 'Google Maps ao fundo das ovitrampas. Usa internet.',
  },
  about: {
    title: 'Sobre',
    version: 'Versão {{version}}',
    privacyTitle: 'O que sai deste aparelho',
    privacy: {
      records:
        'Seus registros ficam neste aparelho, criptografados. O Tubito não tem conta, servidor, anúncios nem rastreamento.',
      files:
        'Eles só saem nos boletins, planilhas e backups que você compartilha ou salva. Esses arquivos não têm senha.',
      streetMap:
        'Com o mapa de ruas ligado, o Google recebe a área exibida, seu endereço IP, um identificador do aparelho e dados de uso do mapa. Nenhum registro seu é enviado.',
    },
  },
  backUpFirst: 'Fazer backup antes',
  deletion: {
    action: 'Apagar todos os dados',
    description: 'Remove os registros deste aparelho',
    title: 'Apagar todos os dados?',
    message:
      'Imóveis, visitas, ovitrampas e configurações serão apagados deste aparelho. Só um backup pode trazê-los de volta.',
    keywordLabel: 'Digite {{keyword}} para confirmar',
    wrongKeyword: 'Digite a palavra {{keyword}} para continuar.',
    confirm: 'Apagar tudo',
    errorTitle: 'Não foi possível apagar os dados',
  },
};
