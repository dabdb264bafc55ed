import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withXcodeProject,
} from 'expo/config-plugins';

const PHASE = 'Require TLS in release builds';
const BUILT_PLIST = '${TARGET_BUILD_DIR}/${INFOPLIST_PATH}';

const REQUIRE_TLS = [
  'if [ "$CONFIGURATION" != Debug ]; then',
  `plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "${BUILT_PLIST}";`,
  'fi',
].join(' ');

/** Debug builds keep plain HTTP, because Metro needs it. */
const withoutReleaseCleartext: ConfigPlugin = (config) => {
  // The template's debug manifest overrides this.
  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'false';
    return mod;
  });

  // iOS builds share one Info.plist, so the built copy loses its local-network exception.
  return withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const target = project.getFirstTarget().uuid;
    if (!project.buildPhase(PHASE, target)) {
      project.addBuildPhase([], 'PBXShellScriptBuildPhase', PHASE, target, {
        shellPath: '/bin/sh',
        shellScript: REQUIRE_TLS,
        inputPaths: ['"$(TARGET_BUILD_DIR)/$(INFOPLIST_PATH)"'],
      });
    }
    return mod;
  });
};

export default withoutReleaseCleartext;
