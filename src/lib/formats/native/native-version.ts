/** What a native file's format version implies. Each flag selects a conversion to the current format. */
export interface VersionRules {
  /** Relationships and connections store default names, and a connection's `text` is its label. */
  readonly hasDefaultNames: boolean;
  /** If the width or the height is unset, both are. */
  readonly hasCoupledDefaultSize: boolean;
  /** The children of a group are measured from below its tab. */
  readonly hasGroupOffset: boolean;
  /** Folders, viewpoints, text alignment and text position are those of ArchiMate 2. */
  readonly isArchimate2: boolean;
  /** Groups and groupings cannot center their text. */
  readonly hasLeftAlignedGroups: boolean;
  /** `alpha` applies to the outline too. */
  readonly hasSharedAlpha: boolean;
  /** For some element types, figure 0 is the alternative figure. */
  readonly hasSwappedFigures: boolean;
}

/** An absent `version` counts as 0. */
export function getVersionRules(version: string | undefined): VersionRules {
  const rank = getVersionRank(version ?? '0');
  const isBelow = (otherVersion: string): boolean => rank < getVersionRank(otherVersion);
  return {
    hasDefaultNames: isBelow('2.1.0'),
    hasCoupledDefaultSize: isBelow('3.0.0'),
    hasGroupOffset: isBelow('3.1.1'),
    isArchimate2: isBelow('4.0.0'),
    hasLeftAlignedGroups: isBelow('4.4.0'),
    hasSharedAlpha: version === '4.0.1' || version === '4.4.0',
    hasSwappedFigures: isBelow('5.0.0'),
  };
}

function getVersionRank(version: string): number {
  const [major = 0, minor = 0, patch = 0] = version.split('.').map((part) => parseInt(part, 10) || 0);
  return major * 1e6 + minor * 1e3 + patch;
}
