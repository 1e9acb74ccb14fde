// Checks everything about the phone builds that needs no native SDK.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BUNDLE_BYTES = 4_500_000;
const DEVELOPMENT_DIRECTORIES = ['dev', 'e2e', 'scripts', 'server'];

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

type Platform = (typeof PLATFORMS)[number];

/** On failure, the thrown error holds the command's output. */
function runCommand(command: string, args: string[]) {
  execFileSync(command, args, { encoding: 'utf8', stdio: 'pipe' });
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function buildBundle(platform: Platform, bundleFile: string, sourceMapFile: string) {
  runCommand(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--entry-file=index.js',
    `--bundle-output=${bundleFile}`,
    `--sourcemap-output=${sourceMapFile}`,
  ]);
}

function assertNoDevelopmentSources(platform: Platform, sourceMapFile: string) {
  const { sources } = JSON.parse(readFileSync(sourceMapFile, 'utf8')) as { sources: string[] };
  const developmentSources = sources
    .map((source) => path.relative('.', source))
    .filter((source) => DEVELOPMENT_DIRECTORIES.some((name) => source.startsWith(name + path.sep)));
  if (developmentSources.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentSources.join(', ')}`,
    );
  }
}

function assertBundleSize(platform: Platform, byteCount: number) {
  if (byteCount > MAX_BUNDLE_BYTES) {
    throw new Error(
      `The ${platform} bundle is ${formatMegabytes(byteCount)}; the limit is ${formatMegabytes(MAX_BUNDLE_BYTES)}`,
    );
  }
}

function compileBytecode(bundleFile: string, bytecodeFile: string) {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for platform ${process.platform}`);
  }
  const hermesc = path.join('node_modules/hermes-compiler/hermesc', hermescPath);
  const releaseFlags = ['-emit-binary', '-O', '-output-source-map', '-w'];
  runCommand(hermesc, [...releaseFlags, '-out', bytecodeFile, bundleFile]);
}

function runCodegen(platform: Platform, outputDirectory: string) {
  runCommand(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
  if (readdirSync(outputDirectory).length === 0) {
    throw new Error(`Codegen for ${platform} wrote nothing to ${outputDirectory}`);
  }
}

function checkPlatform(platform: Platform, outputDirectory: string) {
  const bundleFile = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapFile = `${bundleFile}.map`;
  const bytecodeFile = `${bundleFile}.hbc`;

  buildBundle(platform, bundleFile, sourceMapFile);
  const bundleBytes = statSync(bundleFile).size;
  assertNoDevelopmentSources(platform, sourceMapFile);
  assertBundleSize(platform, bundleBytes);
  compileBytecode(bundleFile, bytecodeFile);
  runCodegen(platform, path.join(outputDirectory, `${platform}-codegen`));

  console.log(
    `${platform}: bundle ${formatMegabytes(bundleBytes)}, bytecode ${formatMegabytes(statSync(bytecodeFile).size)}, codegen passed`,
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'hallway-bundles-'));
try {
  for (const platform of PLATFORMS) {
    checkPlatform(platform, temporaryDirectory);
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true, force: true });
}
