export const voiceDevices = {};
