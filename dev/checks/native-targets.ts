// Reads a generated Xcode project into plain objects.
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import {
  PBXCopyFilesBuildPhase,
  PBXFileSystemSynchronizedBuildFileExceptionSet,
  PBXNativeTarget,
  XcodeProject,
  type AnyBuildPhase,
} from '@bacons/xcode';
import plist from '@expo/plist';

export type PropertyList = Record<string, unknown>;

export interface NativeTarget {
  name: string;
  buildSettings: Record<string, unknown>;
  infoPlist: PropertyList;
  entitlements: PropertyList;
  /** The names of the targets whose copy phases contain this target's product. */
  embeddedIn: string[];
  /** The names of the targets that depend on this target. */
  dependents: string[];
  /** The absolute paths of the sources and resources. */
  filePaths: string[];
}

export function readPropertyList(filePath: string): PropertyList {
  // The parser returns objects without a prototype, which are never deeply equal to a literal.
  return structuredClone(plist.parse(readFileSync(filePath, 'utf8')));
}

/** Returns the absolute path of every entry under `directory`, at any depth. */
export function listFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((relativePath) =>
    path.join(directory, relativePath),
  );
}

export function readNativeTargets(projectPath: string, configurationName: string): NativeTarget[] {
  const iosDirectory = path.dirname(projectPath);
  const project = XcodeProject.open(path.join(projectPath, 'project.pbxproj'));
  const targets = project.rootObject.props.targets.filter(PBXNativeTarget.is);

  return targets.map((target) => {
    const buildSettings = getBuildSettings(target, configurationName);
    const readSettingFile = (setting: string): PropertyList => {
      const relativePath = buildSettings[setting];
      return relativePath ? readPropertyList(path.join(iosDirectory, String(relativePath))) : {};
    };
    return {
      name: getName(target),
      buildSettings,
      infoPlist: readSettingFile('INFOPLIST_FILE'),
      entitlements: readSettingFile('CODE_SIGN_ENTITLEMENTS'),
      embeddedIn: targets.filter((parent) => embedsProduct(parent, target)).map(getName),
      dependents: targets.filter((parent) => parent.getDependencyForTarget(target)).map(getName),
      filePaths: [
        ...listPhaseFiles(target.getSourcesBuildPhase(), iosDirectory),
        ...listPhaseFiles(target.getResourcesBuildPhase(), iosDirectory),
        ...listSynchronizedFiles(target, path.join(iosDirectory, '../targets')),
      ],
    };
  });
}

function getName(target: PBXNativeTarget): string {
  return target.props.name;
}

function getBuildSettings(
  target: PBXNativeTarget,
  configurationName: string,
): Record<string, unknown> {
  const configuration = target.props.buildConfigurationList.props.buildConfigurations.find(
    ({ props }) => props.name === configurationName,
  );
  if (!configuration) {
    throw new Error(`Target ${getName(target)} has no configuration named ${configurationName}`);
  }
  return { ...configuration.props.buildSettings };
}

function embedsProduct(parent: PBXNativeTarget, child: PBXNativeTarget): boolean {
  const product = child.props.productReference;
  return parent.props.buildPhases.some(
    (phase) => PBXCopyFilesBuildPhase.is(phase) && product && phase.includesFile(product),
  );
}

function listPhaseFiles(phase: AnyBuildPhase, iosDirectory: string): string[] {
  return phase.getFileReferences().map(({ props }) => path.join(iosDirectory, props.path ?? ''));
}

/** A synchronized group adds its whole directory to a target, minus that target's exceptions. */
function listSynchronizedFiles(target: PBXNativeTarget, targetsDirectory: string): string[] {
  return (target.props.fileSystemSynchronizedGroups ?? []).flatMap(({ props }) => {
    const directory = path.join(targetsDirectory, props.path ?? '');
    const excludedPaths = (props.exceptions ?? [])
      .filter(PBXFileSystemSynchronizedBuildFileExceptionSet.is)
      .filter((exceptionSet) => exceptionSet.props.target === target)
      .flatMap((exceptionSet) => exceptionSet.props.membershipExceptions ?? [])
      .map((relativePath) => path.join(directory, relativePath));
    return listFiles(directory).filter((filePath) => !excludedPaths.includes(filePath));
  });
}
