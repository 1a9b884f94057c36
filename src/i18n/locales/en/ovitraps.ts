export const ovitraps = {};
