export const selectUser = state => state.account.user;
export const selectIsNewUser = state => state.account.isNew;
export const selectDisplayName = state =>
  state.records.profile.profile?.displayName ?? state.account.user?.displayName;
export const selectSignedOutBecause = state => state.account.signedOutBecause;
