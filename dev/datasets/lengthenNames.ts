import type {RecordSet} from '../../src/domain/records';

const LONG_MUNICIPALITY = 'Vila Serena da Santíssima Trindade do Rio Abaixo';

function lengthenAgentName(agentName: string): string {
  return `${agentName} de Albuquerque Cavalcanti dos Santos`;
}

function lengthenNeighbourhood(neighbourhood: string): string {
  return `${neighbourhood} do Conjunto Habitacional Nossa Senhora Aparecida`;
}

/** Returns `recordSet` with names long enough to show clipping. */
export function lengthenNames(recordSet: RecordSet): RecordSet {
  return {
    ...recordSet,
    properties: recordSet.properties.map(property => ({
      ...property,
      neighbourhood: lengthenNeighbourhood(property.neighbourhood),
      street: `${property.street} Engenheiro Francisco de Paula Bicalho`,
      complement: 'Bloco 14, apartamento 1203',
    })),
    workDays: recordSet.workDays.map(workDay => ({
      ...workDay,
      municipality: LONG_MUNICIPALITY,
      neighbourhood: lengthenNeighbourhood(workDay.neighbourhood),
      agentName: lengthenAgentName(workDay.agentName),
    })),
    ovitraps: recordSet.ovitraps.map(ovitrap => ({
      ...ovitrap,
      code: `${ovitrap.code}-DISTRITO-SANITARIO-NORTE`,
    })),
  };
}
