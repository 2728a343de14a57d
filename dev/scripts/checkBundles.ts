import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const EXPORT_DIRECTORY = path.join(__dirname, '../../mobile/dist');
const DEVELOPMENT_SOURCE =
  /^\/?(\.\.\/)?(dev|e2e|mobile\/tests)\/|node_modules\/(leaflet|msw|react-native-web)\//;

interface ExportMetadata {
  fileMetadata: Record<string, { bundle: string; assets: { path: string; ext: string }[] }>;
}

function readJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function formatTotalSize(relativePaths: string[]): string {
  const byteCount = relativePaths.reduce(
    (sum, relativePath) => sum + statSync(path.join(EXPORT_DIRECTORY, relativePath)).size,
    0,
  );
  return `${(byteCount / 1e6).toFixed(1)} MB`;
}

for (const [platform, { bundle, assets }] of Object.entries(
  readJson<ExportMetadata>('metadata.json').fileMetadata,
)) {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source));
  if (developmentSources.length > 0) {
    throw new Error(
      `the ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }
  const fontCount = assets.filter((asset) => asset.ext === 'ttf').length;
  console.log(
    `${platform}: ${formatTotalSize([bundle])} of bytecode, ${formatTotalSize(assets.map((asset) => asset.path))} of assets, ${fontCount} fonts`,
  );
}
