const DEV_API_PORT = 8000;

interface BuildDetails {
  configuredUrl: string;
  /** Where the JavaScript bundle was loaded from: Metro, or a file in the app. */
  bundleUrl: string;
  isDebugBuild: boolean;
}

/** A debug build without `configuredUrl` uses the development API on Metro's host. */
export function resolveApiUrl({configuredUrl, bundleUrl, isDebugBuild}: BuildDetails): string {
  const apiUrl = configuredUrl.trim().replace(/\/+$/, '');
  if (!isDebugBuild && !apiUrl.startsWith('https://')) {
    throw new Error(`DEALWAVE_API_URL must start with https:// in a release, got '${apiUrl}'`);
  }
  if (apiUrl) {
    return apiUrl;
  }
  const metroHost = bundleUrl.match(/^https?:\/\/([^:/]+)/)?.[1] ?? 'localhost';
  return `http://${metroHost}:${DEV_API_PORT}`;
}
