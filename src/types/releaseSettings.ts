/** The values that app.config.ts reads from the environment and embeds in a build. */
export interface ReleaseSettings {
  apiUrl: string;
  googleWebClientId: string;
  googleIosClientId: string;
  kitProductId: string;
}
