/** The same on every phone, so that two phones importing one workout make one record. */
export const sourceId = (provider, externalId) => `${provider}:${externalId}`;
