export const reportDevices = {};
