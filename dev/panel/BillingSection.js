export const BillingSection = () => null;
