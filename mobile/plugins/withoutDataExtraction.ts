import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import path from 'node:path';

const resourceName = 'data_extraction_rules';

// Android matches each domain separately, so excluding `root` alone is not enough.
const storageDomains = ['root', 'file', 'database', 'sharedpref', 'external'];

const withRulesFile: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const resourceDirectory = await AndroidConfig.Paths.getResourceFolderAsync(
        modConfig.modRequest.projectRoot,
      );
      const exclusions = {
        exclude: storageDomains.map((domain) => ({ $: { domain, path: '.' } })),
      };
      await XML.writeXMLAsync({
        path: path.join(resourceDirectory, 'xml', `${resourceName}.xml`),
        xml: {
          'data-extraction-rules': { 'cloud-backup': exclusions, 'device-transfer': exclusions },
        },
      });
      return modConfig;
    },
  ]);

const withRulesAttribute: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${resourceName}`;
    return modConfig;
  });

/** From Android 12, `allowBackup: false` no longer stops device-to-device transfer; these rules do. */
const withoutDataExtraction: ConfigPlugin = (config) => withRulesAttribute(withRulesFile(config));

export default withoutDataExtraction;
