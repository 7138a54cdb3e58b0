import { buildLogoSvg, lightPalette, type LogoOptions } from '@tidystamp/ui/brand';
import sharp from 'sharp';

const { brand, accent, white } = lightPalette;
const companionColors = { backgroundColor: accent, cornerColor: brand, checkColor: brand };

async function writeLogoPng(path: string, size: number, options: LogoOptions): Promise<void> {
  const image = sharp(Buffer.from(buildLogoSvg({ ...options, cornerRadius: 0 }))).resize(size);
  // The App Store rejects an icon that has an alpha channel.
  await (options.backgroundColor === 'none' ? image : image.removeAlpha()).png().toFile(path);
}

async function writeAppIcons(outputDirectory: string, colors: LogoOptions): Promise<void> {
  const glyph = { ...colors, backgroundColor: 'none' };
  await writeLogoPng(`${outputDirectory}/icon.png`, 1024, colors);
  // Android masks an adaptive icon to a circle of 66 in 108 units.
  await writeLogoPng(`${outputDirectory}/adaptive-icon.png`, 1024, { ...glyph, glyphScale: 0.64 });
  await writeLogoPng(`${outputDirectory}/splash.png`, 1024, glyph);
}

async function generateIcons(): Promise<void> {
  await writeAppIcons('apps/manager/assets', {});
  await writeAppIcons('apps/companion/assets', companionColors);
  await writeLogoPng('apps/manager/assets/notification-icon.png', 96, {
    backgroundColor: 'none',
    checkColor: white,
    glyphScale: 1.45,
  });
}

void generateIcons();
