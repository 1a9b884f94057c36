export const fileExport = {};
