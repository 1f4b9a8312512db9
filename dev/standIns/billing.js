export const billingStandIns = async () => ({});
