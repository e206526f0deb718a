const { mkdirSync, writeFileSync } = require('node:fs');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod, withPlugins } = require('expo/config-plugins');

const CLASS_NAME = 'PrivacyPolicyActivity';

/** The target of the link up to Android 13. */
const ACTIVITY = {
  $: {
    'android:name': `.${CLASS_NAME}`,
    'android:exported': 'true',
    'android:theme': '@android:style/Theme.Translucent.NoTitleBar',
  },
  'intent-filter': [
    { action: [{ $: { 'android:name': 'androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE' } }] },
  ],
};

/** The target of the link from Android 14, which grants no health permission to an app without it. */
const ACTIVITY_ALIAS = {
  $: {
    'android:name': 'ViewPermissionUsageActivity',
    'android:exported': 'true',
    'android:targetActivity': `.${CLASS_NAME}`,
    'android:permission': 'android.permission.START_VIEW_PERMISSION_USAGE',
  },
  'intent-filter': [
    {
      action: [{ $: { 'android:name': 'android.intent.action.VIEW_PERMISSION_USAGE' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HEALTH_PERMISSIONS' } }],
    },
  ],
};

const createActivitySource = (packageName, url) => `package ${packageName};

import android.app.Activity;
import android.content.ActivityNotFoundException;
import android.content.Intent;
import android.net.Uri;
import android.os.Bundle;
import android.widget.Toast;

public class ${CLASS_NAME} extends Activity {
  private static final String POLICY_URL = ${JSON.stringify(url)};

  @Override
  protected void onCreate(Bundle savedInstanceState) {
    super.onCreate(savedInstanceState);
    try {
      startActivity(new Intent(Intent.ACTION_VIEW, Uri.parse(POLICY_URL)));
    } catch (ActivityNotFoundException error) {
      Toast.makeText(this, "Read our privacy policy at " + POLICY_URL, Toast.LENGTH_LONG).show();
    }
    finish();
  }
}
`;

/** Prebuild can run again on its own output, so an element with the same name is replaced. */
function upsertElement(elements = [], element) {
  return [...elements.filter(({ $ }) => $['android:name'] !== element.$['android:name']), element];
}

function withManifestElements(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.activity = upsertElement(application.activity, ACTIVITY);
    application['activity-alias'] = upsertElement(application['activity-alias'], ACTIVITY_ALIAS);
    return manifestConfig;
  });
}

function withActivitySource(config, { url }) {
  return withDangerousMod(config, [
    'android',
    (androidConfig) => {
      const packageName = androidConfig.android.package;
      const { platformProjectRoot } = androidConfig.modRequest;
      const directory = path.join(platformProjectRoot, 'app/src/main/java', ...packageName.split('.'));
      mkdirSync(directory, { recursive: true });
      writeFileSync(path.join(directory, `${CLASS_NAME}.java`), createActivitySource(packageName, url));
      return androidConfig;
    },
  ]);
}

/**
 * Opens `url` from the privacy policy link of Health Connect's permission screen, as Google Play requires.
 * It replaces the plugin of react-native-health-connect, with which that link only launches the app.
 */
module.exports = function withHealthConnectPrivacyPolicy(config, { url }) {
  return withPlugins(config, [withManifestElements, [withActivitySource, { url }]]);
};
