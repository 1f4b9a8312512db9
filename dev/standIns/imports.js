export const importStandIns = async () => ({});
