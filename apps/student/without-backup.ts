import { CodeGenerator, withAppDelegate, type ConfigPlugin } from 'expo/config-plugins';

const EXCLUDE_DOCUMENTS = `\
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var withoutBackup = URLResourceValues()
    withoutBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(withoutBackup)`;

/**
 * A config plugin that keeps children's recordings and downloaded courses out of iCloud, as
 * `allowBackup` does on Android. expo-file-system has no call for it.
 */
const withoutBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (changed) => {
    changed.modResults.contents = CodeGenerator.mergeContents({
      src: changed.modResults.contents,
      newSrc: EXCLUDE_DOCUMENTS,
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      tag: 'without-backup',
      comment: '//',
    }).contents;
    return changed;
  });

export default withoutBackup;
