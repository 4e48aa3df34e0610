import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { colors } from '../../mobile/src/theme/tokens';
import { litLantern, plainLantern } from './lantern';

const mobile = path.join(import.meta.dirname, '../../mobile');
const android = 'android/app/src/main/res';
const ios = 'ios/Porchlight/Images.xcassets';
const densities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

// A launcher shows only the middle 72 of an adaptive icon's 108 points.
const ADAPTIVE_SCALE = 72 / 108;

const draw = (svg: string, pixels: number) =>
  sharp(Buffer.from(svg)).resize(pixels);

// The App Store refuses an icon with an alpha channel.
const appIcon = (pixels: number) =>
  draw(litLantern(1), pixels).flatten({ background: colors.ground });

async function save(file: string, picture: Sharp) {
  const target = path.join(mobile, file);
  await mkdir(path.dirname(target), { recursive: true });
  await picture.png({ compressionLevel: 9 }).toFile(target);
}

await save('assets/icon.png', appIcon(512));
await save(`${ios}/AppIcon.appiconset/icon.png`, appIcon(1024));

for (const scale of [2, 3]) {
  await save(
    `${ios}/Lantern.imageset/lantern@${scale}x.png`,
    draw(litLantern(1), 200 * scale),
  );
}

for (const [density, scale] of Object.entries(densities)) {
  const launcher = `${android}/mipmap-${density}/ic_launcher`;
  await save(`${launcher}.png`, appIcon(48 * scale));
  await save(
    `${launcher}_foreground.png`,
    draw(litLantern(ADAPTIVE_SCALE), 108 * scale),
  );
  await save(
    `${launcher}_monochrome.png`,
    draw(plainLantern(ADAPTIVE_SCALE), 108 * scale),
  );
  await save(
    `${android}/drawable-${density}/ic_notification.png`,
    draw(plainLantern(1.3), 24 * scale),
  );
}
