export const reminderStandIns = async () => ({});
