// Renders assets/app-icon.svg into the Xcode asset catalogs. Run it after changing the drawing.
import sharp from 'sharp';

const SOURCE_PATH = 'assets/app-icon.svg';
const SOURCE_SIZE = 100;
const SOURCE_DENSITY_DPI = 72;

const OUTPUTS = [
  {path: 'ios/Watch2FA/Images.xcassets/AppIcon.appiconset/AppIcon.png', pixelSize: 1024},
  {path: 'ios/Watch2FA/Images.xcassets/CoverIcon.imageset/CoverIcon.png', pixelSize: 384},
  {path: 'ios/WatchApp/Assets.xcassets/AppIcon.appiconset/AppIcon.png', pixelSize: 1024},
];

async function generateAppIcons(): Promise<void> {
  for (const {path, pixelSize} of OUTPUTS) {
    await sharp(SOURCE_PATH, {density: (SOURCE_DENSITY_DPI * pixelSize) / SOURCE_SIZE})
      .resize(pixelSize, pixelSize)
      // App Store Connect rejects an icon that has an alpha channel.
      .removeAlpha()
      .png({compressionLevel: 9})
      .toFile(path);
    console.log(`Wrote ${path}`);
  }
}

void generateAppIcons();
