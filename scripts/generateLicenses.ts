// Writes the notices of the app's direct dependencies for the Licenses screen.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import manifest from '../package.json';

const OUTPUT_PATH = 'app/Constants/licenses.json';
const COPYRIGHT_LINE = /^[#\s]*Copyright (\(c\)|©|\d{4}).*$/gim;

/** One package per license whose file holds that license's plain text. */
const LICENSE_TEXT_PATHS = {
  MIT: 'react/LICENSE',
  'Apache-2.0': 'typescript/LICENSE.txt',
  'OFL-1.1': '@expo-google-fonts/space-grotesk/LICENSE_FONT',
};

function readModuleFile(relativePath: string): string {
  return readFileSync(path.join('node_modules', relativePath), 'utf8');
}

function readPackageNotice(name: string) {
  const { license } = JSON.parse(readModuleFile(`${name}/package.json`)) as { license: string };
  const copyrightLines = readdirSync(path.join('node_modules', name))
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .flatMap((fileName) => readModuleFile(`${name}/${fileName}`).match(COPYRIGHT_LINE) ?? []);
  return {
    name,
    license,
    copyright: copyrightLines.map((line) => line.replace('#', '').trim()).join('\n'),
  };
}

/** Joins the hard-wrapped lines of each paragraph, so the text wraps to the screen. */
function readLicenseText(relativePath: string): string {
  const paragraphs = readModuleFile(relativePath)
    .replace(COPYRIGHT_LINE, '')
    .trim()
    .split(/\r?\n\s*\n/);
  return paragraphs.map((paragraph) => paragraph.replace(/(\s|-{3,})+/g, ' ').trim()).join('\n\n');
}

const packages = Object.keys(manifest.dependencies).map(readPackageNotice);
const licenses = Object.entries(LICENSE_TEXT_PATHS).map(([name, textPath]) => ({
  name,
  text: readLicenseText(textPath),
}));

writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, licenses }, null, 2)}\n`);
