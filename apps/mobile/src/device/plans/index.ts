export const planDevices = {};
