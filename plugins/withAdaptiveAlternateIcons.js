const { withDangerousMod } = require('expo/config-plugins');
const fs = require('node:fs/promises');
const path = require('node:path');

function createAdaptiveIconXml(backgroundName) {
  return `<?xml version="1.0" encoding="utf-8"?>
<adaptive-icon xmlns:android="http://schemas.android.com/apk/res/android">
  <background android:drawable="@drawable/${backgroundName}"/>
  <foreground android:drawable="@mipmap/ic_launcher_foreground"/>
  <monochrome android:drawable="@mipmap/ic_launcher_monochrome"/>
</adaptive-icon>
`;
}

/**
 * The icon library writes only legacy Android icons. This adds an adaptive icon of the same name for
 * each entry of `backgroundPathByIconName`, which Android 8 and later prefer.
 */
module.exports = function withAdaptiveAlternateIcons(config, backgroundPathByIconName) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const { projectRoot, platformProjectRoot } = modConfig.modRequest;
      const resourceDirectory = path.join(platformProjectRoot, 'app/src/main/res');
      const drawableDirectory = path.join(resourceDirectory, 'drawable-nodpi');
      const mipmapDirectory = path.join(resourceDirectory, 'mipmap-anydpi-v26');
      await fs.mkdir(drawableDirectory, { recursive: true });
      await fs.mkdir(mipmapDirectory, { recursive: true });

      for (const [iconName, backgroundPath] of Object.entries(backgroundPathByIconName)) {
        const backgroundName = `${iconName}_background`;
        const xml = createAdaptiveIconXml(backgroundName);
        await fs.copyFile(
          path.join(projectRoot, backgroundPath),
          path.join(drawableDirectory, `${backgroundName}.png`),
        );
        await fs.writeFile(path.join(mipmapDirectory, `${iconName}.xml`), xml);
        await fs.writeFile(path.join(mipmapDirectory, `${iconName}_round.xml`), xml);
      }
      return modConfig;
    },
  ]);
};
