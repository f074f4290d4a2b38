/** The stand-ins' AsyncStorage keys. End-to-end tests write them to set up a case. */
export const DEV_STORAGE_KEYS = {
  settings: 'wagedial-dev/settings',
  unfinishedPurchases: 'wagedial-dev/unfinishedPurchases',
  /** Replaces the subject of every test login, so that parallel tests share no account. */
  subjectOverride: 'wagedial-dev/subjectOverride',
};
