export const arDevices = {};
