export const workDays = {};
