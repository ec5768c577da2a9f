export const sensorDevices = {};
