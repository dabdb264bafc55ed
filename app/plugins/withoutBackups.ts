import {
  AndroidConfig,
  CodeGenerator,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
  XML,
} from 'expo/config-plugins';

const RULES = 'data_extraction_rules';

const EXCLUDE_ALL = {
  exclude: ['root', 'file', 'database', 'sharedpref', 'external'].map((domain) => ({
    $: { domain, path: '.' },
  })),
};

// iOS has no setting for this: the flag is set on the folder, here before MMKV opens it.
const EXCLUDE_MMKV_FOLDER = `
    var storeFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("mmkv", isDirectory: true)
    var storeFlags = URLResourceValues()
    storeFlags.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: storeFolder, withIntermediateDirectories: true)
    try? storeFolder.setResourceValues(storeFlags)
`;

/** A backup would copy the saved places off the phone, and bring them back after Delete data. */
const withoutBackups: ConfigPlugin = (config) => {
  // From Android 12, `allowBackup: false` no longer stops a transfer to a new phone.
  config = withDangerousMod(config, [
    'android',
    async (mod) => {
      await XML.writeXMLAsync({
        path: `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml/${RULES}.xml`,
        xml: {
          'data-extraction-rules': { 'cloud-backup': EXCLUDE_ALL, 'device-transfer': EXCLUDE_ALL },
        },
      });
      return mod;
    },
  ]);

  config = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES}`;
    return mod;
  });

  return withAppDelegate(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_MMKV_FOLDER,
      tag: 'without-backups',
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      comment: '    //',
    }).contents;
    return mod;
  });
};

export default withoutBackups;
