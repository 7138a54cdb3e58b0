const DEVELOPMENT_PATH_PATTERN = /(^|\/)(dev|test|testSupport|bench)\/|\.test\.tsx?$/;

/** esbuild starts each module with a comment that holds its path. */
export function listEsbuildSources(bundleText: string): string[] {
  return bundleText.match(/(?<=^\/\/ )\S+$/gm) ?? [];
}

/** Throws when a release bundle has a module of this repository that is not production code. */
export function assertProductionSources(bundlePath: string, sourcePaths: string[]): void {
  const ownPaths = sourcePaths.filter((sourcePath) => !sourcePath.includes('node_modules/'));
  if (ownPaths.length === 0) throw new Error(`${bundlePath} lists no source of this repository`);

  const developmentPaths = ownPaths.filter((sourcePath) =>
    DEVELOPMENT_PATH_PATTERN.test(sourcePath),
  );
  if (developmentPaths.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentPaths.join(', ')}`);
  }
}
