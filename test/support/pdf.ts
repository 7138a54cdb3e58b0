import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// Independent readers: pdftotext and pdftoppm from poppler-utils, and zbarimg from zbar-tools.

function runProgram(programName, programArguments, input) {
  return execFileSync(programName, programArguments, {
    input,
    encoding: 'utf8',
    stdio: 'pipe',
    maxBuffer: Infinity,
  });
}

function runInTemporaryDirectory(callback) {
  const directory = mkdtempSync(path.join(tmpdir(), 'tidystamp-pdf-'));
  try {
    return callback(directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

/** A table row is one line with single spaces between its cells. A form feed ends each page. */
export function extractPdfText(pdfBytes) {
  return runProgram('pdftotext', ['-layout', '-', '-'], pdfBytes).replace(/ +/g, ' ');
}

/** In drawing order. `extractPdfText` can move a glyph of a fallback font to a line of its own. */
export function extractRawPdfText(pdfBytes) {
  return runProgram('pdftotext', ['-raw', '-', '-'], pdfBytes).replace(/\s+/g, ' ');
}

/** Returns one PNG buffer for each page. */
export function renderPdfPages(pdfBytes, dotsPerInch = 150) {
  return runInTemporaryDirectory((directory) => {
    const outputPrefix = path.join(directory, 'page');
    runProgram('pdftoppm', ['-png', '-r', String(dotsPerInch), '-', outputPrefix], pdfBytes);
    return readdirSync(directory)
      .sort()
      .map((fileName) => readFileSync(path.join(directory, fileName)));
  });
}

/** Returns the payload of every QR code in a PNG, in no defined order. Throws when there is none. */
export function decodeQrCodes(pngBytes) {
  return runInTemporaryDirectory((directory) => {
    const imagePath = path.join(directory, 'image.png');
    writeFileSync(imagePath, pngBytes);
    const options = ['--quiet', '--raw', '--nodbus', '-Sdisable', '-Sqrcode.enable'];
    return runProgram('zbarimg', [...options, imagePath])
      .trim()
      .split('\n');
  });
}
