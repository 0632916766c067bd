// Writes the licenses of the shipped fonts and packages. Run from the project root after a dependency change:
//   npm run generate:licenses
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

const OUTPUT_PATH = 'src/components/settings/licenses.generated.json';

/** Dependencies of shipped packages that run only on the build machine or in a browser. */
const UNSHIPPED_PACKAGES = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build-cache-provider|metro|metro-config|plist)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@(radix-ui|types)\//,
  /^(babel-.*|metro-source-map|hermes-compiler|expo-modules-autolinking|react-devtools-core)$/,
  /^(commander|convert-source-map|tinyglobby|ws|xml2js|yargs)$/,
  /^(html2canvas|react-dom|react-native-web|vaul)$/,
];

/** A file with the standard wording of each license, for the packages that ship no file of their own. */
const STANDARD_TEXT_PATHS: Partial<Record<string, string>> = {
  MIT: 'node_modules/react/LICENSE',
  ISC: 'node_modules/semver/LICENSE',
};

interface Manifest {
  readonly name: string;
  readonly license?: string;
  readonly author?: string | { readonly name: string };
  readonly repository?: string | { readonly url: string };
  readonly dependencies?: Record<string, string>;
}

interface InstalledPackage extends Manifest {
  readonly licenseText: string | null;
}

function readManifest(directory: string): Manifest {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

/** Joins the lines of each paragraph, so that the text wraps at the width of the screen. */
function readParagraphs(path: string): string {
  const paragraphs = readFileSync(path, 'utf8')
    .trim()
    .split(/\n\s*\n/);
  return paragraphs
    .map((paragraph) =>
      paragraph
        .replace(/[-=]{8,}/g, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean)
    .join('\n\n');
}

function readLicenseText(directory: string): string | null {
  const paths = readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && /^(licen[cs]e|copying|notice)(?!_font)/i.test(entry.name))
    .map((entry) => join(directory, entry.name));
  return paths.map(readParagraphs).join('\n\n') || null;
}

function findPackageDirectory(name: string, directory: string): string {
  const candidate = join(directory, 'node_modules', name);
  if (existsSync(candidate)) return candidate;
  if (directory === '.') throw new Error(`Package ${name} is not installed. Run npm ci.`);
  return findPackageDirectory(name, dirname(directory));
}

function listShippedPackages(): InstalledPackage[] {
  const directories = new Set(['.']);
  const packagesByName = new Map<string, InstalledPackage>();
  // The iteration also visits the directories that it adds.
  for (const directory of directories) {
    const manifest = readManifest(directory);
    if (directory !== '.')
      packagesByName.set(manifest.name, { ...manifest, licenseText: readLicenseText(directory) });
    for (const name of Object.keys(manifest.dependencies ?? {})) {
      if (!UNSHIPPED_PACKAGES.some((pattern) => pattern.test(name)))
        directories.add(findPackageDirectory(name, directory));
    }
  }
  const getSortKey = ({ name }: Manifest): string => name.replace('@', '');
  return [...packagesByName.values()].sort((a, b) => getSortKey(a).localeCompare(getSortKey(b), 'en'));
}

function createStandardText(license: string | undefined, copyrightHolder: string): string {
  const path = license && STANDARD_TEXT_PATHS[license];
  if (!path)
    throw new Error(`STANDARD_TEXT_PATHS has no entry for license ${license} of ${copyrightHolder}.`);
  const text = readParagraphs(path);
  return `${license} License\n\nCopyright (c) ${copyrightHolder}\n\n${text.slice(text.indexOf('Permission'))}`;
}

function getRepositoryUrl({ repository }: Manifest): string | undefined {
  return (typeof repository === 'object' ? repository.url : repository)?.replace(/^git\+|\.git$/g, '');
}

/** A package without a license file gets that of its repository, or the standard text with its author. */
function getLicenseText(shippedPackage: InstalledPackage, packages: readonly InstalledPackage[]): string {
  const { name, license, author, licenseText } = shippedPackage;
  if (licenseText) return licenseText;
  const repositoryUrl = getRepositoryUrl(shippedPackage);
  const sibling = packages.find(
    (other) => other.licenseText && repositoryUrl && getRepositoryUrl(other) === repositoryUrl,
  );
  if (sibling?.licenseText) return sibling.licenseText;
  const authorName = typeof author === 'object' ? author.name : author?.replace(/\s*[<(].*/, '');
  return createStandardText(license, authorName || `the authors of ${name}`);
}

const texts: string[] = [];

function createEntry(name: string, license: string | undefined, text: string): object {
  if (!license) throw new Error(`Package ${name} declares no license.`);
  if (!texts.includes(text)) texts.push(text);
  return { name, license, textIndex: texts.indexOf(text) };
}

const fonts = [
  createEntry('Arimo', 'OFL-1.1', readParagraphs('node_modules/@expo-google-fonts/arimo/LICENSE_FONT')),
  // @expo/vector-icons ships the Feather font without its license file.
  createEntry('Feather', 'MIT', createStandardText('MIT', '2013-2023 Cole Bemis')),
  createEntry('Inter', 'OFL-1.1', readParagraphs('node_modules/@expo-google-fonts/inter/LICENSE_FONT')),
];
const shippedPackages = listShippedPackages();
const packages = shippedPackages.map((shippedPackage) =>
  createEntry(shippedPackage.name, shippedPackage.license, getLicenseText(shippedPackage, shippedPackages)),
);

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ fonts, packages, texts }, null, 2)}\n`);
