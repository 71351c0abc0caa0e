import manifest from '../../package.json';
import notices from './licenses.json';

it('lists every direct dependency (run `npm run licenses:generate` after changing one)', () => {
  expect(notices.packages.map(({ name }) => name)).toEqual(Object.keys(manifest.dependencies));
});

it('includes the text of every license in use', () => {
  const usedLicenses = notices.packages.flatMap(({ license }) => license.split(' AND '));

  expect(new Set(usedLicenses)).toEqual(new Set(notices.licenses.map(({ name }) => name)));
});
